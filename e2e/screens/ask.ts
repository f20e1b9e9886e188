import { SAMPLES } from '../support/samples';
import { TestUser } from '../support/testUser';
import { getSkeleton, type ScreenContext, type Screens } from './screen';

async function openAskTab({ app }: ScreenContext, userName = 'demo'): Promise<void> {
  await app.launchAs(userName);
  await app.openTab('Ask');
}

/** Other tests ask as `demo` too, so its history is hidden to keep the screen deterministic. */
async function openWithoutHistory(context: ScreenContext): Promise<void> {
  context.api.patch('GET /questions', (page) => ({ ...page, questions: [] }));
  await openAskTab(context);
}

export const ASK_SCREENS: Screens = {
  ask: async (context) => {
    await openWithoutHistory(context);
    return context.app.getHeading('Try asking');
  },
  'ask-answering': async (context) => {
    await context.api.stall('POST /questions');
    await openWithoutHistory(context);
    await context.app.ask('How do I make the lemon pasta?');
    return context.app.page.getByRole('progressbar', { name: 'Answering' });
  },
  'ask-answer': async (context) => {
    await openWithoutHistory(context);
    await context.app.ask('How do I make the lemon pasta?');
    return context.app.getButton(/^Source 1: /);
  },
  'ask-not-found': async (context) => {
    await openWithoutHistory(context);
    await context.app.ask('How do I tune a violin?');
    return context.app.getButton('Search your library instead');
  },
  'ask-failed': async (context) => {
    await context.api.fail('POST /questions');
    await openWithoutHistory(context);
    await context.app.ask('How do I make the lemon pasta?');
    return context.app.getButton('Try again');
  },
  'ask-history': async (context) => {
    const user = await TestUser.create();
    await user.saveSample(SAMPLES.blogRecipe);
    await user.saveSample(SAMPLES.travelGuide);
    for (const text of ['How long does the banana bread bake?', 'Where should I stay in Lisbon?']) {
      await user.request('POST /questions', { body: { text } });
    }
    await openAskTab(context, user.name);
    await context.app.getButton('How long does the banana bread bake?').click();
    return context.app.getButton(/^Source 1: /);
  },
  'ask-nothing-saved': async (context) => {
    await openAskTab(context, 'newcomer');
    return context.app.getText('Save something first');
  },
  'ask-limit-reached': async (context) => {
    context.api.patch('GET /usage', (usage) => ({ ...usage, question_count: 20 }));
    await openWithoutHistory(context);
    return context.app.getText('Weekly question limit reached');
  },
  'ask-loading': async (context) => {
    await context.api.stall('GET /questions');
    await openAskTab(context);
    return getSkeleton(context.app);
  },
  'ask-error': async (context) => {
    await context.api.fail('GET /questions');
    await openAskTab(context);
    return context.app.getButton('Retry');
  },
  'ask-offline': async (context) => {
    await openWithoutHistory(context);
    await context.app.getHeading('Try asking').waitFor();
    await context.app.goOffline();
    return context.app.getText('No connection');
  },
};
