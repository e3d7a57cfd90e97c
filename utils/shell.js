/** One word of a command line that sh, fish and csh all read as this exact text. It can't hold a newline. */
const shellWord = (text) =>
    /^[\w./:@=+-]+$/.test(text) ? text : `'${text.replace(/['\\!]/g, (character) => `'\\${character}'`)}'`;

export const shellCommand = (...words) => words.map((word) => shellWord(String(word))).join(' ');

/** Runs these statements in `sh` whatever the login shell is, with the system tools' folders on the path. */
export const posixScript = (...statements) =>
    shellCommand(
        'sh',
        '-c',
        ['export PATH="$PATH:/sbin:/usr/sbin:/usr/local/sbin"', ...statements].join('; '),
    );

/** Only sudo is ever handed the password, and only when it is told to read its standard input. */
export const takesPassword = (command) => /^sudo -S\s/.test(command);
