/** The timings of `buildStory`'s title and two pages, two seconds a sentence. */
export const buildNarration = (overrides) => ({
  voice: 'standard',
  status: 'ready',
  durationMs: 10_000,
  timings: [
    [-1, 'Mila and the Sleepy Giant'],
    [0, 'Mila was almost asleep.'],
    [0, 'Then something went thump.'],
    [1, 'Mila lifted her lantern.'],
    [1, 'Up went a long neck.'],
  ].map(([pageIndex, text], index) => ({
    pageIndex,
    text,
    startMs: index * 2000,
    endMs: index * 2000 + 1500,
  })),
  ...overrides,
});

/** The part of `buildNarration` that the server records as one page. Page 0 begins with the title. */
export function buildPageNarration(pageIndex) {
  const timings = buildNarration().timings.filter(
    (timing) => Math.max(timing.pageIndex, 0) === pageIndex,
  );
  const offsetMs = timings[0].startMs;
  return buildNarration({
    durationMs: timings.length * 2000,
    timings: timings.map((timing) => ({
      ...timing,
      startMs: timing.startMs - offsetMs,
      endMs: timing.endMs - offsetMs,
    })),
  });
}

export const CREATE_NARRATION_ROUTE = 'POST /stories/story-1/audio';

export const narrationRoutes = {
  [CREATE_NARRATION_ROUTE]: ({ body }) => buildNarration({ voice: body.voice }),
};
