export const google = {
  signIn: 'Continuar con Google',
  failed: 'No se pudo entrar con Google. Intenta de nuevo o usa tu correo.',
};
