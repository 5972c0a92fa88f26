import type { Draft } from '@core/services/editor/Draft';
import { Button } from '@ui/components/Button';
import { useWatched } from '@ui/hooks/useWatched';
import { useTranslation } from 'react-i18next';
import { useSaveDraft } from './useSaveDraft';

export function SaveButton({ draft, isBlank }: { draft: Draft; isBlank: boolean }) {
  const { t } = useTranslation();
  const { isSaved } = useWatched(draft.state);
  const save = useSaveDraft(draft);
  return (
    <Button
      label={t(isSaved ? 'queries.save.saved' : 'common.save')}
      disabled={isSaved || isBlank || save.isPending}
      onPress={() => save.mutate()}
    />
  );
}
