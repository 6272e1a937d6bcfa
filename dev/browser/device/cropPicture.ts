import { randomLcg } from "d3-random";

const PLANTS_PER_ROW = 7;
const LEAVES_PER_PLANT = 9;

/** Paints two rows of young corn seen from above. */
export const paintCrop = (canvas: HTMLCanvasElement, seed: number): void => {
  const random = randomLcg(seed * 7919);
  const context = canvas.getContext("2d")!;
  context.setTransform(canvas.width / 300, 0, 0, canvas.height / 400, 0, 0);

  context.fillStyle = "#4d3b2b";
  context.fillRect(0, 0, 300, 400);
  for (let clod = 0; clod < 900; clod++) {
    context.fillStyle = `hsl(29 ${20 + random() * 14}% ${17 + random() * 20}%)`;
    context.beginPath();
    context.ellipse(
      random() * 300,
      random() * 400,
      1 + random() * 4,
      1 + random() * 2.5,
      random() * 3,
      0,
      2 * Math.PI,
    );
    context.fill();
  }

  const paintLeaf = (x: number, y: number): void => {
    const length = 45 + random() * 55;
    const bend = (random() - 0.5) * 40;
    context.save();
    context.translate(x, y);
    context.rotate(random() * 2 * Math.PI);
    context.fillStyle = `hsl(${78 + random() * 38} 46% ${25 + random() * 20}%)`;
    context.fill(
      new Path2D(
        `M0 0Q${length / 2} -15 ${length} ${bend}Q${length / 2} 15 0 0`,
      ),
    );
    context.strokeStyle = "#d5e8a880";
    context.lineWidth = 0.7;
    context.stroke(new Path2D(`M0 0Q${length / 2} 0 ${length} ${bend}`));
    context.restore();
  };
  for (let leaf = 0; leaf < LEAVES_PER_PLANT; leaf++) {
    for (let plant = 0; plant < PLANTS_PER_ROW; plant++) {
      paintLeaf(70, plant * 64);
      paintLeaf(230, plant * 64 + 25);
    }
  }
};
