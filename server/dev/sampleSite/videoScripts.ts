export interface Slide {
  heading: string;
  lines: string[];
  narration: string;
}

export interface VideoScript {
  /** Base name of the cover in covers/ and of the output file in public/videos/. */
  name: string;
  backgroundColor: string;
  slides: Slide[];
}

export const VIDEO_SCRIPTS: VideoScript[] = [
  {
    name: 'lemon-pasta',
    backgroundColor: '#143a85',
    slides: [
      {
        heading: 'Creamy lemon pasta',
        lines: ['Dinner for two in 15 minutes'],
        narration: 'Here is a quick recipe for a busy night.',
      },
      {
        heading: 'Ingredients',
        lines: [
          '200 g spaghetti',
          '1 large lemon',
          '2 garlic cloves',
          '40 g butter',
          '50 g parmesan',
        ],
        narration: 'All it takes is spaghetti, one lemon, garlic, butter and cheese.',
      },
      {
        heading: '1. Boil the spaghetti for 9 minutes',
        lines: [],
        narration: 'Boil the pasta for nine minutes, and save some water.',
      },
      {
        heading: '2. Melt the butter with the garlic',
        lines: [],
        narration: 'Melt the butter and add the garlic.',
      },
      {
        heading: '3. Add the lemon zest and juice',
        lines: [],
        narration: 'Turn off the heat before you add the lemon juice.',
      },
      {
        heading: '4. Toss with parmesan and pasta water',
        lines: [],
        narration: 'Mix in the cheese until the sauce is smooth, and serve.',
      },
    ],
  },
  {
    name: 'morning-workout',
    backgroundColor: '#38237c',
    slides: [
      {
        heading: 'Morning workout',
        lines: ['10 minutes, no equipment'],
        narration: 'Start your day with this full body workout.',
      },
      {
        heading: 'What you need',
        lines: ['An exercise mat', 'A timer', 'A bottle of water'],
        narration: 'Do three rounds, and rest for one minute after each.',
      },
      {
        heading: '1. Do 15 slow squats',
        lines: [],
        narration: 'Keep your chest up and your heels on the floor.',
      },
      {
        heading: '2. Do 10 push-ups',
        lines: [],
        narration: 'Drop to your knees if you need to.',
      },
      {
        heading: '3. Do 12 lunges on each leg',
        lines: [],
        narration: 'Take a long step back to protect your knees.',
      },
      {
        heading: '4. Hold a plank for 30 seconds',
        lines: [],
        narration: 'Keep your back straight and remember to breathe.',
      },
    ],
  },
];
