/** The list repeats, so every position has an entry. */
export function nth<Item>(items: readonly Item[], position: number): Item {
  return items[position % items.length] as Item;
}

export function repeat(count: number, draw: (index: number) => string | string[]): string {
  return Array.from({length: count}, (_, index) => draw(index))
    .flat()
    .join('');
}

export function box(x: number, y: number, width: number, height: number, fill: string, round = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
}

export function oval(x: number, y: number, width: number, fill: string, height = width) {
  return `<ellipse cx="${x}" cy="${y}" rx="${width / 2}" ry="${height / 2}" fill="${fill}"/>`;
}

export function shape(path: string, fill: string) {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function line(path: string, color: string, width: number) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function placed(x: number, y: number, scale: number, parts: string[]) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;
}

export function svg(view: {width: number; height: number}, pixels: number, parts: string[]) {
  const size = `width="${pixels}" height="${Math.round((pixels * view.height) / view.width)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${view.width} ${view.height}">${parts.join('')}</svg>`;
}
