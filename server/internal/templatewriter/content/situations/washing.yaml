label: Washing up
need: switch
keywords: [
  washing up, wash, washing, wash hands, washing hands, hand washing, handwashing, dirty hands,
  sticky hands, soap, germs, sink, bath, bath time, bathtime, bathtub, tub, bubble bath,
  hates baths, shower, shampoo, wash hair, hair washing, wash face, brush teeth, brushing teeth,
  brush her teeth, brush his teeth, brush their teeth, tooth brushing, toothbrush, toothpaste,
  floss, hygiene, getting clean, scrub, towel, deodorant, bathe, bathing, rinse, suds, sanitizer,
  water in her eyes, water in his eyes, nail trimming, cut nails, clip nails, blow nose, washcloth,
  stinky, mouthwash, scrub a dub, lather,
  ]
hints: [
  dirty, muddy, sticky, messy hands, hands, smelly, bubbles, brush, nails, wipe face, grubby,
  filthy, splash, lotion,
  ]

openings:
  - ages: any
    scene: { room: kitchen, pose: think, mood: frustrated }
    simple: |
      {hero} did not want to wash up.
      + {they} had washed just the other day!
    rich: |
      “Time to wash up,” said a grown-up, as if it were good news.
      {hero} felt sure that {they} had done all that yesterday.
      + What was the use, when a person only got dirty again?
      {they} watched one drop of water swell at the tip of the tap.
  - ages: any
    scene: { room: kitchen, pose: stand, mood: worried }
    simple: |
      {hero} had a whole day’s mess to wash off.
      + Some was paint, and some was jam.
    rich: |
      {hero} had collected a fine layer of the day, and it showed.
      [young] There was paint, there was jam, and there was something nobody could name.
      [else] There was ink, there was dust, and there was a trace of lunch.
      + It seemed a shame to lose it after all that work.
      {they} looked at the soap, and the soap sat there, shining.
  - ages: any
    scene: { room: kitchen, pose: think, mood: worried, prop: toothbrush }
    simple: |
      {hero} did not like to scrub and brush.
      + It was too wet, and it took too long.
    rich: |
      Hands, face, teeth, and ears all needed washing, and they needed it every day.
      {hero} thought that was a lot of parts to look after.
      + The water was never quite right, and it always ran up a sleeve.
      A single bubble drifted off the soap and hung in the air.
  - ages: any
    scene: { room: kitchen, pose: stand, mood: calm }
    simple: |
      {hero} poked the water and called that a wash.
      + The soap sat and waited, dry as can be.
    rich: |
      {hero} showed {their} hands to the water and called that washing.
      A grown-up pointed out that the soap was still perfectly dry.
      + So was the towel, and so, for the most part, {was} {hero}.
      {they} went back to the sink and frowned at the quiet drain.

echoes:
  - ages: any
    simple: |
      {hero}’s ideas slid off like wet soap.
    rich: |
      Each time {hero} nearly had the answer, it slipped away like wet soap.
  - ages: any
    simple: |
      Washing up was easy next to this.
    rich: |
      {hero} found this a good deal harder than washing behind the ears.
  - ages: any
    simple: |
      The plan had popped like a bubble.
    rich: |
      {hero} felt the plan go pop, just like a bubble in the sink.
  - ages: any
    simple: |
      {hero} would much rather be washing up.
    rich: |
      A little soap and water no longer seemed like much to ask.

endings:
  - ages: any
    scene: { room: kitchen, pose: cheer, mood: happy }
    simple: |
      {hero} had bits of {land} all over!
      + On went the tap, and up came the bubbles.
      {they} scrubbed until {they} shone.
    rich: |
      {hero} turned the tap until the water was exactly right.
      There was a surprising amount of {land} behind {their} ears.
      + The bubbles piled up, and the day swirled off down the drain.
      {they} rinsed, shook off the drops, and came up shining.
  - ages: any
    scene: { room: kitchen, pose: hold, mood: happy, prop: toothbrush }
    simple: |
      {hero} washed each finger, front and back.
      + Even {their} teeth got a turn.
      At least {they} had no {companion.part} to scrub!
    rich: |
      After a trip like that, {hero} really did need a wash.
      {they} did the fronts, the backs, and all the places in between.
      + Even {their} teeth got a turn, right to the ones at the back.
      Glad to have no {companion.part} to scrub, {they} gave one last splash.
  - ages: any
    scene: { room: kitchen, pose: stand, mood: happy }
    simple: |
      {hero} made a soap-bubble {companion}.
      + It even had a little {companion.part}.
      Rub, rub, rinse, and {they} {were} clean!
    rich: |
      {hero} had {feat}, and would not be beaten by soap.
      {they} worked up so much foam that it looked like a pair of gloves.
      + It smelled of lemons, and it crackled softly as it popped.
      Then {they} held both hands under the water and rinsed it all away.
  - ages: any
    scene: { room: kitchen, pose: stand, mood: calm }
    simple: |
      The trip had left {hero} a bit grubby.
      + There was even {a thing} in one sock.
      {they} had a wash, and it felt good.
    rich: |
      {hero} had come back from {land} grubby to the elbows, and even {they} could see it.
      The water ran warm, and for once {they} did not rush.
      + It felt rather good, though {they} did not plan to say so.
      Last of all, {they} reached for the towel and rubbed until {they} glowed.
