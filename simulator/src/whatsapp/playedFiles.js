// Small files, drawn here, for the played customer to send.
import { crc32, deflateSync } from "node:zlib";

const uint32 = (value) => Buffer.from(value.toString(16).padStart(8, "0"), "hex");

const pngChunk = (type, data) => {
  const named = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([uint32(data.length), named, uint32(crc32(named))]);
};

/** A sun over the sea. */
export const picture = (width, height) => {
  const colourAt = (x, y) => {
    if (y > height * 0.62) return [16, 90 + (y % 12) * 3, 150];
    const inSun = Math.hypot(x - width / 2, y - height * 0.55) < height / 4;
    return inSun ? [255, 214, 110] : [240, 110 + (90 * y) / height, 130];
  };
  const row = (_, y) => [0, ...Array.from({ length: width }, (_, x) => colourAt(x, y)).flat()];
  const bytes = Buffer.concat([
    Buffer.from("\x89PNG\r\n\x1a\n", "latin1"),
    pngChunk("IHDR", Buffer.concat([uint32(width), uint32(height), Buffer.from([8, 2, 0, 0, 0])])),
    pngChunk("IDAT", deflateSync(Buffer.from(Array.from({ length: height }, row).flat()))),
    pngChunk("IEND", Buffer.alloc(0)),
  ]);
  return { mime: "image/png", bytes };
};

/** One second of a fading note. */
export const sound = () => {
  const rate = 8000;
  const wave = (_, at) => 128 + 90 * (1 - at / rate) * Math.sin((2 * Math.PI * 440 * at) / rate);
  const littleEndian = (...values) => values.map((value) => uint32(value).reverse());
  const MONO_PCM = 0x10001;
  const EIGHT_BITS = 0x80001;
  const bytes = Buffer.concat([
    Buffer.from("RIFF"),
    ...littleEndian(36 + rate),
    Buffer.from("WAVEfmt "),
    ...littleEndian(16, MONO_PCM, rate, rate, EIGHT_BITS),
    Buffer.from("data"),
    ...littleEndian(rate),
    Buffer.from(Array.from({ length: rate }, wave)),
  ]);
  return { mime: "audio/wav", bytes };
};

export const note = (text) => ({ mime: "text/plain", bytes: Buffer.from(text || "A short note.") });
