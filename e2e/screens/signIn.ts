import { getSampleUrl, SAMPLES } from '../support/samples';
import type { Screens } from './screen';

export const SIGN_IN_SCREENS: Screens = {
  'sign-in': async ({ app }) => {
    await app.launch();
    return app.getButton('Continue with Google');
  },
  'sign-in-test-logins': async ({ app }) => {
    await app.launch();
    await app.getButton('Continue with Google').click();
    return app.getDialog('Test logins');
  },
  'sign-in-busy': async ({ app, api }) => {
    await api.stall('POST /auth/google');
    await app.launch();
    await app.submitTestLogin('demo');
    return app.page.getByRole('progressbar', { name: 'Signing in' });
  },
  'sign-in-failed': async ({ app, api }) => {
    await api.fail('POST /auth/google', 401, 'invalid_id_token');
    await app.launch();
    await app.submitTestLogin('demo');
    return app.getText('Sign-in failed, try again');
  },
  'sign-in-cancelled': async ({ app }) => {
    await app.launch();
    await app.getButton('Continue with Google').click();
    await app.getButton('Close').click();
    return app.getButton('Continue with Google');
  },
  'sign-in-with-share': async ({ app }) => {
    await app.launch();
    await app.receiveShare(getSampleUrl(SAMPLES.recipeVideo));
    return app.getText('Sign in to save your link');
  },
  'sign-in-with-invite': async ({ app }) => {
    await app.launch('/join/ABCD2345');
    return app.getText('Sign in to join the folder');
  },
};
