import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import express from 'express';
import sharp from 'sharp';

const LOOPBACK_ADDRESS = '127.0.0.1';
const PUBLIC_DIRECTORY = path.join(import.meta.dirname, 'public');
const COVER_DIRECTORY = path.join(import.meta.dirname, 'covers');
const COVER_JPEG_QUALITY = 90;

export interface SampleSite {
  origin: string;
  close(): Promise<void>;
}

/** The covers are drawn as SVG, and served as JPEG like the og:image of a real site. */
async function renderCovers(): Promise<{ name: string; jpeg: Buffer }[]> {
  const fileNames = await readdir(COVER_DIRECTORY);
  return Promise.all(
    fileNames.map(async (fileName) => ({
      name: path.parse(fileName).name,
      jpeg: await sharp(path.join(COVER_DIRECTORY, fileName))
        .jpeg({ quality: COVER_JPEG_QUALITY })
        .toBuffer(),
    })),
  );
}

/** Serves the sample pages, videos and covers on loopback. A `port` of 0 selects a free port. */
export async function startSampleSite(port: number): Promise<SampleSite> {
  const app = express();
  app.use(express.static(PUBLIC_DIRECTORY, { extensions: ['html'] }));

  for (const { name, jpeg } of await renderCovers()) {
    app.get(`/covers/${name}.jpg`, (_request, response) => void response.type('jpg').send(jpeg));
  }

  const server = createServer(app).listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`The sample site has no TCP address for port ${port}`);
  }

  return {
    origin: `http://localhost:${address.port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
