/** Chunks are 10 ms long, so a page that is busy for a second loses none. */
const MAX_WAITING_CHUNKS = 100;

function feedThroughGraph(track, node) {
  const source = node.context.createMediaStreamSource(new MediaStream([track]));
  source.connect(node);
  return () => source.disconnect();
}

function feedDirectly(track, node) {
  function write(chunk) {
    const samples = new Float32Array(chunk.numberOfFrames);
    chunk.copyTo(samples, { planeIndex: 0, format: "f32-planar" });
    node.port.postMessage({ samples, rate: chunk.sampleRate }, [
      samples.buffer,
    ]);
    chunk.close();
  }

  const { readable } = new window.MediaStreamTrackProcessor({
    track,
    maxBufferSize: MAX_WAITING_CHUNKS,
  });
  const feeding = new AbortController();
  // A feed that breaks is a dead microphone, which the room notices and rebuilds.
  readable
    .pipeTo(new WritableStream({ write }), { signal: feeding.signal })
    .catch(() => {});
  return () => feeding.abort();
}

/**
 * Takes a track's samples to the capture worklet, and returns the function that stops it. The audio graph
 * queues them until the speaker's next turn, and keeps the delay of every hiccup, so it is the fallback.
 */
export const feedMicrophone = window.MediaStreamTrackProcessor
  ? feedDirectly
  : feedThroughGraph;
