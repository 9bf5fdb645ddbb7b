/** What text would not carry safely: control characters, bar the line feed and the tab. */
const UNSAFE = String.raw`\0-\x08\x0b-\x1f\x7f-\x9f\u2028\u2029`;

const escapeOf = (character: string): string =>
  character === '\\' || character === '"'
    ? `\\${character}`
    : `\\u${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;

/** Makes a writer of string literals that also escapes the given characters. */
export function stringWriter(alsoUnsafe: string): (text: string) => string {
  const unsafe = `"${UNSAFE}${alsoUnsafe}`;
  // A backslash is doubled only where it could be taken for the start of an escape.
  const escaped = new RegExp(String.raw`[${unsafe}]|\\(?=[\\“”${unsafe}]|u[\da-fA-F]{4}|$)`, 'g');
  return (text) => `"${text.replace(escaped, escapeOf)}"`;
}

export const stringSource = stringWriter('');

/** What stands between a string's quotes, read. Any other backslash is itself, as on the HP 48. */
export const unescaped = (inside: string): string =>
  inside.replace(/\\(?:[\\"“”]|u([\da-fA-F]{4}))/g, (found, code?: string) => {
    if (code) return String.fromCharCode(parseInt(code, 16));
    return found === '\\\\' ? '\\' : '"';
  });
