import { Msg, message } from '@modules/ssh-tunnel/wire/messages';

export const signedIn = () => message(Msg.USERAUTH_SUCCESS);

export const refused = (...methods: string[]) => message(Msg.USERAUTH_FAILURE).nameList(methods).boolean(false);

export const alsoNeeds = (...methods: string[]) => message(Msg.USERAUTH_FAILURE).nameList(methods).boolean(true);

export function questions(prompts: string[], instruction = '') {
  const request = message(Msg.USERAUTH_INFO_REQUEST).text('').text(instruction).text('').uint32(prompts.length);
  for (const prompt of prompts) request.text(prompt).boolean(false);
  return request;
}

export const banner = (text: string) => message(Msg.USERAUTH_BANNER).text(text).text('');

export const goodbye = (text: string) => message(Msg.DISCONNECT).uint32(2).text(text).text('');

export const noise = () => message(Msg.IGNORE).text('');

export const channelData = (channel: number, data: Uint8Array) =>
  message(Msg.CHANNEL_DATA).uint32(channel).string(data);

export const channelOpened = (channel: number, window = 2 ** 31, maxDataSize = 32_768) =>
  message(Msg.CHANNEL_OPEN_CONFIRMATION).uint32(channel).uint32(channel).uint32(window).uint32(maxDataSize);

export const channelRefused = (channel: number, reason: number, description: string) =>
  message(Msg.CHANNEL_OPEN_FAILURE).uint32(channel).uint32(reason).text(description).text('');
