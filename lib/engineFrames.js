import { splitText } from './splitText';

/** At three UTF-8 bytes for each code unit, a WebView message stays under 1 MB. */
const MAX_FRAME_LENGTH = 320_000;
const CONTINUED = '+';
const FINAL = '.';

/** Returns message as JSON, split into frames that are sent in order. */
export function encodeFrames(message) {
  const parts = splitText(JSON.stringify(message), MAX_FRAME_LENGTH);
  return parts.map((part, index) => (index === parts.length - 1 ? FINAL : CONTINUED) + part);
}

/** Returns a function that takes frames and calls onMessage with each complete message. */
export function createFrameDecoder(onMessage) {
  let parts = [];
  return (frame) => {
    parts.push(frame.slice(1));
    if (frame[0] === CONTINUED) return;
    const text = parts.join('');
    parts = [];
    onMessage(JSON.parse(text));
  };
}
