// The sections that are shown before sign-in.
export { common } from './common';
export { crash } from './crash';
export { errors } from './errors';
export { shell } from './shell';
export { signIn } from './signIn';
