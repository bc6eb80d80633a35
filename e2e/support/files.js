import { button } from "./chat.js";

/** Picks `{ name, mimeType, buffer }` through the composer's "Photo" or "File". */
export const attach = async (page, source, file) => {
  await button(page, "Attach").click();
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: new RegExp(`^${source} `) }).click(),
  ]);
  await chooser.setFiles(file);
  await page.getByRole("dialog").waitFor({ state: "detached" });
};

export const drawPhoto = async (page, name, width, height) => {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const pen = canvas.getContext("2d");
      pen.fillStyle = "tan";
      pen.fillRect(0, 0, size.width, size.height);
      pen.lineWidth = size.height / 20;
      pen.arc(size.width / 2, size.height / 2, size.height / 3, 0, 2 * Math.PI);
      pen.stroke();
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  return { name, mimeType: "image/jpeg", buffer: Buffer.from(dataUrl.split(",")[1], "base64") };
};

/** One second of 8-bit mono WAV. */
export const silence = (name) => {
  const rate = 8000;
  const buffer = Buffer.alloc(44 + rate, 128);
  buffer.write("RIFF....WAVEfmt ");
  buffer.write("data", 36);
  const numbers = { 4: 36 + rate, 16: 16, 20: 0x10001, 24: rate, 28: rate, 32: 0x80001, 40: rate };
  for (const [at, value] of Object.entries(numbers)) buffer.writeUInt32LE(value, Number(at));
  return { name, mimeType: "audio/wav", buffer };
};
