let found;

function probe() {
  const gl = document.createElement('canvas').getContext('webgl2');
  gl?.getExtension('WEBGL_lose_context').loseContext();
  return Boolean(gl);
}

/** GLView throws in a browser that has WebGL turned off, so it is asked first. */
export const hasGl = () => (found ??= probe());
