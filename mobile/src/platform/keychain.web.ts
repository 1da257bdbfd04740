const KEY = 'sulear.session';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function saveToken(token: string): Promise<void> {
  localStorage.setItem(KEY, token);
}

export async function forgetToken(): Promise<void> {
  localStorage.removeItem(KEY);
}
