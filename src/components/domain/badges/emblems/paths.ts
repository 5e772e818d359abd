/** The side of the square in which emblems are drawn. */
export const VIEW_SIZE = 96;
export const CENTER = VIEW_SIZE / 2;

export function drawEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function drawRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** `innerRatio` is the radius between two points, as a share of `radius`. */
export function drawStar(
  x: number,
  y: number,
  radius: number,
  pointCount: number,
  innerRatio: number,
): string {
  const vertices = Array.from({ length: 2 * pointCount }, (_, index) => {
    const angle = (index * Math.PI) / pointCount;
    const distance = index % 2 === 0 ? radius : radius * innerRatio;
    return `${(x + distance * Math.sin(angle)).toFixed(2)} ${(y - distance * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
