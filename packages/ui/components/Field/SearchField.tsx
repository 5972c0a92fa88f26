import Search from 'lucide-react-native/icons/search';
import { Input, type InputProps } from './Input';

export function SearchField(props: Pick<InputProps, 'label' | 'value' | 'onChangeText'>) {
  return <Input {...props} icon={Search} placeholder={props.label} enterKeyHint="search" />;
}
