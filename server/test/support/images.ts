import sharp from 'sharp';

const GOLDEN_ANGLE_RADIANS = 2.39996;

export function createFlatJpeg(colour: string, width = 640, height = 480): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

/** Draws a 1024x768 pizza on a plate. */
export function createPizzaJpeg(): Promise<Buffer> {
  return renderJpeg(`
    <rect width="1024" height="768" fill="#5b4330"/>
    <circle cx="512" cy="384" r="372" fill="#f2f0ea"/>
    <g filter="url(#texture)">
      <circle cx="512" cy="384" r="335" fill="#d0944a"/>
      <circle cx="512" cy="384" r="295" fill="#bf3f1c"/>
      ${drawCircleSpiral(70, 265, 29, '#f3d78c')}
      ${drawCircleSpiral(15, 245, 33, '#a52a18')}
      ${drawCircleSpiral(22, 260, 10, '#3d6b22')}
    </g>
  `);
}

/** Draws a 1024x768 pile of oranges. */
export function createOrangesJpeg(): Promise<Buffer> {
  return renderJpeg(`
    <radialGradient id="peel" cx="0.38" cy="0.32" r="0.75">
      <stop offset="0" stop-color="#ffc860"/>
      <stop offset="0.45" stop-color="#fb9410"/>
      <stop offset="1" stop-color="#a84a00"/>
    </radialGradient>
    <rect width="1024" height="768" fill="#5b4330"/>
    <circle cx="512" cy="384" r="372" fill="#f2f0ea"/>
    ${drawCircleSpiral(7, 250, 115, 'url(#peel)')}
  `);
}

/** Draws a 1024x768 house under a blue sky. */
export function createLandscapeJpeg(): Promise<Buffer> {
  return renderJpeg(`
    <rect width="1024" height="768" fill="#8ec5f0"/>
    <rect x="-40" y="500" width="1104" height="320" fill="#4c8a3a" filter="url(#texture)"/>
    <rect x="350" y="330" width="320" height="220" fill="#ddd6c8"/>
    <path d="M320 330 L510 190 L700 330 Z M390 380 h70 v70 h-70 Z M540 410 h70 v140 h-70 Z" fill="#444a55"/>
  `);
}

/** Draws a 1024x768 green quarter circle on a uniform green background. */
export function createFlatGraphicJpeg(): Promise<Buffer> {
  return renderJpeg(`
    <rect width="1024" height="768" fill="#008700"/>
    <path d="M512 384 h190 a190 190 0 0 1 -190 190 Z" fill="#4bff15"/>
  `);
}

/** Draws the noisy red gradient that a finger over the lens produces. */
export function createCoveredLensJpeg(): Promise<Buffer> {
  return renderJpeg(`
    <radialGradient id="glow">
      <stop offset="0" stop-color="#f0501e"/>
      <stop offset="1" stop-color="#600a05"/>
    </radialGradient>
    <filter id="noise"><feTurbulence type="fractalNoise" baseFrequency="0.9"/></filter>
    <rect width="1024" height="768" fill="url(#glow)"/>
    <rect width="1024" height="768" filter="url(#noise)" opacity="0.2"/>
  `);
}

function drawCircleSpiral(circleCount: number, spiralRadius: number, circleRadius: number, fill: string): string {
  const circles = Array.from({ length: circleCount }, (_, index) => {
    const distance = spiralRadius * Math.sqrt((index + 0.5) / circleCount);
    const x = 512 + distance * Math.cos(index * GOLDEN_ANGLE_RADIANS);
    const y = 384 + distance * Math.sin(index * GOLDEN_ANGLE_RADIANS);
    return `<circle cx="${x}" cy="${y}" r="${circleRadius}" fill="${fill}"/>`;
  });
  return circles.join('');
}

function renderJpeg(svgContent: string): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="768">
      <filter id="texture">
        <feTurbulence type="fractalNoise" baseFrequency="0.03" numOctaves="3" result="noise"/>
        <feDisplacementMap in="SourceGraphic" in2="noise" scale="28"
          xChannelSelector="R" yChannelSelector="G" result="shape"/>
        <feDiffuseLighting in="noise" surfaceScale="8">
          <feDistantLight azimuth="225" elevation="60"/>
        </feDiffuseLighting>
        <feComposite in2="shape" operator="arithmetic" k1="1.1"/>
      </filter>
      ${svgContent}
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg().toBuffer();
}
