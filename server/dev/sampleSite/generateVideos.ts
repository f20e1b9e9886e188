// Regenerates public/videos/ from videoScripts.ts. Needs ffmpeg with flite, and the Inter font.
// Usage, from server/: npx tsx dev/sampleSite/generateVideos.ts
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import sharp from 'sharp';
import { type Slide, VIDEO_SCRIPTS, type VideoScript } from './videoScripts.js';

const FRAME_WIDTH_PX = 540;
const FRAME_HEIGHT_PX = 960;
const COVER_HEIGHT_PX = 520;
const TEXT_MARGIN_PX = 44;
const FRAMES_PER_SECOND = 10;
/** Two sampling intervals of the worker, so that it reads each slide twice. */
const MIN_SLIDE_SECONDS = 4;
const PAUSE_SECONDS = 0.8;

function renderText({ heading, lines }: Slide): Promise<Buffer> {
  const markup = [
    `<span font="Inter Bold 42" color="#ffffff">${heading}</span>`,
    ...lines.map((line) => `<span font="Inter Medium 30" color="#ffe9a6">${line}</span>`),
  ].join('\n');
  const width = FRAME_WIDTH_PX - 2 * TEXT_MARGIN_PX;
  return sharp({ text: { text: markup, width, spacing: 16, rgba: true } })
    .png()
    .toBuffer();
}

async function renderFrame(script: VideoScript, slide: Slide): Promise<Buffer> {
  return sharp(path.join(import.meta.dirname, 'covers', `${script.name}.svg`))
    .resize(FRAME_WIDTH_PX, COVER_HEIGHT_PX)
    .extend({ bottom: FRAME_HEIGHT_PX - COVER_HEIGHT_PX, background: script.backgroundColor })
    .composite([
      {
        input: await renderText(slide),
        left: TEXT_MARGIN_PX,
        top: COVER_HEIGHT_PX + TEXT_MARGIN_PX,
      },
    ])
    .png()
    .toBuffer();
}

/** Writes one slide with its narration as a lossless clip, and returns the clip's file name. */
async function writeClip(script: VideoScript, slide: Slide, directory: string): Promise<string> {
  const clipName = `${script.slides.indexOf(slide)}.mkv`;
  const run = execa({ cwd: directory });
  await writeFile(path.join(directory, 'frame.png'), await renderFrame(script, slide));
  await writeFile(path.join(directory, 'narration.txt'), slide.narration);

  const padding = `apad=pad_dur=${PAUSE_SECONDS},apad=whole_dur=${MIN_SLIDE_SECONDS}`;
  await run`ffmpeg -y -f lavfi -i flite=textfile=narration.txt:voice=rms -af ${padding} voice.wav`;
  const { stdout: duration } =
    await run`ffprobe -v error -show_entries format=duration -of csv=p=0 voice.wav`;
  await run`ffmpeg -y -loop 1 -framerate ${FRAMES_PER_SECOND} -i frame.png -i voice.wav
    -t ${duration} -c:v libx264 -qp 0 -preset ultrafast -c:a pcm_s16le ${clipName}`;
  return clipName;
}

async function generateVideo(script: VideoScript): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tuckaway-video-'));
  const outputPath = path.join(import.meta.dirname, 'public', 'videos', `${script.name}.mp4`);
  try {
    const concatEntries: string[] = [];
    for (const slide of script.slides) {
      concatEntries.push(`file ${await writeClip(script, slide, directory)}`);
    }
    await writeFile(path.join(directory, 'clips.txt'), concatEntries.join('\n'));
    await execa({ cwd: directory })`ffmpeg -y -f concat -i clips.txt -r ${FRAMES_PER_SECOND}
      -c:v libx264 -tune stillimage -crf 24 -pix_fmt yuv420p -c:a aac -b:a 48k
      -movflags +faststart ${outputPath}`;
  } finally {
    await rm(directory, { recursive: true });
  }
}

for (const script of VIDEO_SCRIPTS) {
  await generateVideo(script);
}
