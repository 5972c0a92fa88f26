import { ENCODINGS, type Encoding } from '@core/services/import/csv/layout';
import { likeliestSamples, type Source } from '@core/services/import/source';
import { Block } from '@ui/components/Block';
import { Select } from '@ui/components/Field/Select';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import Circle from 'lucide-react-native/icons/circle';
import { useTranslation } from 'react-i18next';

interface Props {
  source: Source;
  proposed: Encoding;
  chosen: Encoding | undefined;
  onChange(encoding: Encoding): void;
}

/** A code page is only ever a guess, so the user picks it by how it spells the file's own words. */
export function EncodingChoice({ source, proposed, chosen, onChange }: Props) {
  const { t } = useTranslation();
  const offered = chosen ? [] : likeliestSamples(source);
  const isAsking = offered.length > 0;
  const nameOf = (encoding: Encoding) => t(`importing.source.encodings.${encoding}`);
  const options = ENCODINGS.map((value) => {
    const sample = source.wordSamples?.find(({ encoding }) => encoding === value);
    return { value, label: sample ? `${nameOf(value)}: ${sample.words}` : nameOf(value) };
  });
  return (
    <>
      {isAsking && (
        <Section title={t('importing.source.spelling')}>
          {offered.map(({ encoding, words }) => (
            <Row
              key={encoding}
              icon={Circle}
              title={words}
              detail={nameOf(encoding)}
              trailing={null}
              onPress={() => onChange(encoding)}
            />
          ))}
        </Section>
      )}
      <Block>
        <Select
          label={t(isAsking ? 'importing.source.otherEncoding' : 'importing.source.encoding')}
          options={options}
          value={isAsking ? undefined : (chosen ?? proposed)}
          onChange={onChange}
        />
      </Block>
    </>
  );
}
