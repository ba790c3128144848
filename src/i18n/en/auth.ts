export const auth = { signIn: 'Sign in', password: 'Password' };
