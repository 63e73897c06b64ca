export const google = {
  signIn: 'Continue with Google',
  failed: "Couldn't sign in with Google. Try again, or use your e-mail.",
};
