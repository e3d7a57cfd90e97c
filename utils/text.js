/** One line with no control characters, so that it can't steer a terminal or reverse the text around it. */
export const singleLine = (text) => text.replace(/[\p{Cc}\u2028-\u202e\u2066-\u2069]+/gu, ' ').trim();

export const characterCount = (text) => [...text].length;

export const shorten = (text, characters) => [...text.slice(0, characters * 2)].slice(0, characters).join('');

/** The form in which two names are compared: without case, accents or full-width letters. */
export const foldText = (text) =>
    text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
