import { hostIdOf } from '@core/services/hostKeys/trustedHost';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { PassphraseSheet } from '@ui/modules/KeyPicker/PassphraseSheet';
import { TapSheet } from '@ui/modules/KeyPicker/TapSheet';
import { usePromptWith } from '@ui/service/links';
import { useRef } from 'react';
import { BannerSheet } from './BannerSheet';
import { ChallengeSheet } from './ChallengeSheet';
import { ChangedKeySheet } from './ChangedKeySheet';
import { FirstContactSheet } from './FirstContactSheet';

/** Asks a tunnel's questions in sheets, above whichever screen is open. */
export function ConnectPrompts() {
  const openSheet = useOpenSheet();
  const readBanners = useRef(new Set<string>());

  usePromptWith({
    trustHostKey(question, signal) {
      const HostKeySheet = question.hasChanged ? ChangedKeySheet : FirstContactSheet;
      return openSheet((close) => <HostKeySheet question={question} onAnswer={close} />, signal);
    },
    askPassphrase(question, signal) {
      return openSheet((close) => <PassphraseSheet question={question} onAnswer={close} />, signal);
    },
    askForTap(question, signal) {
      return openSheet<Uint8Array>((close) => <TapSheet {...question} onDone={close} />, signal);
    },
    answerChallenge(question, signal) {
      return openSheet((close) => <ChallengeSheet question={question} onAnswer={close} />, signal);
    },
    // Most banners are the same legal notice every time, so each is shown once while the app runs.
    async showBanner(banner) {
      const identity = `${hostIdOf(banner.server)} ${banner.text}`;
      if (readBanners.current.has(identity)) return;
      readBanners.current.add(identity);
      await openSheet((close) => <BannerSheet banner={banner} onClose={close} />);
    },
  });

  return null;
}
