import type { Page } from '@playwright/test';

const MIN_CONTRAST_RATIO = 4.5;
const HIDE_TEXT_STYLE = `
  *, ::placeholder { -webkit-text-fill-color: transparent !important; }
`;

type Color = [red: number, green: number, blue: number];

interface TextSample {
  text: string;
  color: Color;
  opacity: number;
  /** The distinct pixel colours behind the text. */
  backgrounds: Color[];
}

/** Runs in the page. `screenshotUrl` shows the viewport without its text, at one pixel per point. */
async function sampleVisibleText(screenshotUrl: string): Promise<TextSample[]> {
  const STEP_PX = 3;
  const bitmap = await createImageBitmap(await (await fetch(screenshotUrl)).blob());
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  if (!canvas) throw new Error('The page has no 2d canvas context');
  canvas.drawImage(bitmap, 0, 0);
  const pixels = canvas.getImageData(0, 0, bitmap.width, bitmap.height).data;

  function readBackgrounds(element: Element, rectangles: DOMRect[]): Color[] {
    const colors = new Map<string, Color>();
    for (const { left, right, top, height } of rectangles) {
      const y = Math.round(top + height / 2);
      for (let x = Math.ceil(left) + 1; x < right - 1; x += STEP_PX) {
        // The point may be scrolled out of view, clipped, or beneath a floating bar.
        if (document.elementFromPoint(x, y) !== element) continue;
        const [red = 0, green = 0, blue = 0] = pixels.subarray(4 * (y * bitmap.width + x));
        colors.set(`${red} ${green} ${blue}`, [red, green, blue]);
      }
    }
    return [...colors.values()];
  }

  function readOpacity(element: Element | null): number {
    if (!element) return 1;
    return Number(getComputedStyle(element).opacity) * readOpacity(element.parentElement);
  }

  const samples: TextSample[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const text = node.textContent?.trim();
    // WCAG exempts decoration and disabled controls.
    if (!element || !text || element.closest('[aria-hidden=true], [aria-disabled=true]')) continue;

    const range = new Range();
    range.selectNodeContents(node);
    const channels = getComputedStyle(element).color.match(/[\d.]+/g) ?? [];
    const [red = 0, green = 0, blue = 0, alpha = 1] = channels.map(Number);
    samples.push({
      text,
      color: [red, green, blue],
      opacity: alpha * readOpacity(element),
      backgrounds: readBackgrounds(element, [...range.getClientRects()]),
    });
  }
  return samples;
}

/** WCAG 2's relative luminance. */
function calculateLuminance(color: number[]): number {
  const [red = 0, green = 0, blue = 0] = color
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast({ color, opacity }: TextSample, background: Color): number {
  const foreground = background.map(
    (channel, index) => channel * (1 - opacity) + (color[index] ?? 0) * opacity,
  );
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/**
 * Lists the text in the viewport whose contrast with the rendered pixels behind it is below 4.5:1.
 * axe cannot do this: it reports text over a gradient or an image as "incomplete".
 */
export async function findLowContrastText(page: Page): Promise<string[]> {
  const screenshot = await page.screenshot({ scale: 'css', style: HIDE_TEXT_STYLE });
  const screenshotUrl = `data:image/png;base64,${screenshot.toString('base64')}`;

  return (await page.evaluate(sampleVisibleText, screenshotUrl)).flatMap((sample) => {
    const ratio = Math.min(...sample.backgrounds.map((color) => calculateContrast(sample, color)));
    return ratio < MIN_CONTRAST_RATIO ? [`${ratio.toFixed(2)}:1 ${sample.text}`] : [];
  });
}
