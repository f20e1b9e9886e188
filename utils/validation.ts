const MAX_FOLDER_NAME_LENGTH = 60;
const MAX_URL_LENGTH = 4_096;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_QUERY_LENGTH = 500;

/** Returns the message to show beside the field, or null when `name` is valid. */
export function validateFolderName(name: string): string | null {
  return validateLength(name, MAX_FOLDER_NAME_LENGTH, 'Give the folder a name');
}

/** Returns the message to show beside the field, or null when `question` is valid. */
export function validateQuestion(question: string): string | null {
  return validateLength(question, MAX_QUESTION_LENGTH, 'Type a question first');
}

/** Returns the message to show, or null when the server accepts the length of `url`. */
export function validateUrl(url: string): string | null {
  return url.length > MAX_URL_LENGTH ? 'It’s longer than 4,096 characters.' : null;
}

function validateLength(text: string, maxLength: number, blankMessage: string): string | null {
  const { length } = text.trim();
  if (length === 0) return blankMessage;
  return length > maxLength ? `Use ${maxLength} characters or fewer` : null;
}
