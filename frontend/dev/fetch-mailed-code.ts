/** Returns the 6-digit code in the newest mail that the dev server recorded for `email`. */
export async function fetchMailedCode(
  apiUrl: string,
  email: string,
): Promise<string> {
  const response = await fetch(
    `${apiUrl}/dev/mail?to=${encodeURIComponent(email)}`,
  );
  const mails: { text: string }[] = await response.json();
  const code = mails[0]?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`no recorded mail to ${email} contains a 6-digit code`);
  }
  return code;
}
