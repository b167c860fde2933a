label: Dentist
need: courage
keywords: [
  dentist, dentist visit, dentist appointment, going to the dentist, scared of the dentist,
  first dentist visit, dentist chair, dental, dental visit, dental checkup, dental cleaning,
  dental work, teeth cleaning, teeth cleaned, teeth checked, hygienist, cavity, cavities,
  tooth pulled, pull a tooth, extraction, toothache, sore tooth, chipped tooth, loose tooth,
  wiggly tooth, lost tooth, tooth fairy, braces, orthodontist, retainer, fluoride, sealants,
  open wide, getting a filling, about the dentist, at the dentist, tooth out, tooth needs,
  teeth pulled, tooth hurts, teeth hurt, fillings, root canal, laughing gas, molar, expander,
  invisalign, ortho, front tooth, first tooth, losing teeth, tooth is loose, tooth fell out,
  ]
hints: [
  tooth, teeth, gums, mouth, drill, numb, crown,
  ]

openings:
  - ages: any
    scene: { room: clinic, pose: sit, mood: worried, prop: toothbrush }
    simple: |
      [group] A dentist had come, and {hero} felt shy.
      [else] {hero} did not want to see the dentist.
      + Those teeth were private!
    rich: |
      [group] The dentist was visiting the class, and {hero} had decided not to open up.
      [else] It was dentist day, and {hero} had decided not to open {their} {mouth/mouths}.
      {their} teeth were private, and they were happy in the dark.
      + On the wall, a poster of a tooth was grinning for no good reason.
      {they} pressed {their} lips tight and sat without a sound.
  - ages: any
    scene: { room: clinic, pose: think, mood: worried }
    simple: |
      [group] {hero} all stared at the dentist’s chair.
      [else] The dentist’s chair looked so big to {hero}.
      + It had a long arm with a light on top.
    rich: |
      [group] On a class visit to the dentist, none of {hero} would try the chair.
      [else] {hero} took a long look at the dentist’s chair and did not get in.
      It had buttons, hoses, and a lamp on a long, bent arm.
      + A chair that could lie down by itself was hard to trust.
      The lamp gazed back with its one big eye, and all was still.
  - ages: any
    scene: { room: clinic, pose: sit, mood: worried }
    simple: |
      {hero} did not like the dentist’s buzzy brush.
      + Whirr, it went, down the hall.
    rich: |
      [group] {hero} were waiting for their class checkup when something went whirr.
      [else] From the dentist’s waiting room, {hero} could hear something going whirr.
      {they} did not know what it was, so {they} imagined the worst.
      + The air smelled of mint, which was not fooling anyone.
      Then the whirring stopped, and the quiet was enormous.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: worried, prop: toothbrush }
    simple: |
      It was dentist day, and {hero} felt wobbly.
      + What would the dentist find in there?
    rich: |
      [group] {hero} had all brushed three times, because a dentist was coming to class.
      [else] {hero} had brushed three times that morning, because of the dentist.
      It was probably too late to make up for all the quick ones.
      + What if the dentist looked inside and said “Hmm” in that way?
      {they} leaned close to the mirror and stared at one back tooth.

echoes:
  - ages: any
    simple: |
      This made {hero} forget all about the dentist.
    rich: |
      {hero}’s teeth were clamped as tight as they had been all morning.
  - ages: any
    simple: |
      The dentist’s chair did not seem so bad now.
    rich: |
      Next to this, the dentist’s chair was starting to look quite comfy.
  - ages: any
    simple: |
      {hero} needed a close look, like a dentist takes.
    rich: |
      Even a trip to the dentist seemed easier than this.
  - ages: any
    simple: |
      {hero} felt as wobbly as a loose tooth.
    rich: |
      {hero} felt as wobbly as a loose tooth on its last day.

endings:
  - ages: any
    scene: { room: clinic, pose: sit, mood: happy }
    simple: |
      “{I/We} {feat},” {hero} told the dentist.
      + “Then this will be easy,” the dentist said.
      Up went the chair, and {they} opened wide.
    rich: |
      [group] One by one, {hero} rode the dentist’s chair up and back.
      [else] When it was time, {hero} rode the dentist’s chair up and back.
      It hummed like a small ship getting ready for launch.
      + There were even dark glasses for the trip.
      Next to {land} it was a very short flight, so {they} lay back and opened wide.
  - ages: any
    scene: { room: clinic, pose: sit, mood: calm }
    simple: |
      “Wave, and I’ll stop,” the dentist told {hero}.
      + That was a good deal.
      {they} opened as wide as {a companion.kind}, “Ahh!”
    rich: |
      The dentist said that one raised hand would stop everything.
      {hero} tested it right away, and it really worked.
      + After that, {they} did not need it nearly as much.
      {they} pictured {companion} in a paper bib, and said a long, steady “Ahh.”
  - ages: any
    scene: { room: clinic, pose: cheer, mood: happy, prop: toothbrush }
    simple: |
      {hero} lay back and thought of {companion}.
      + The buzzy brush just tickled.
      Soon the dentist had shined each tooth!
    rich: |
      {hero} went over the trip to {land}, one part for each tooth the dentist checked.
      The things that buzzed and slurped were mostly just noisy.
      + {they} ran out of teeth before {they} ran out of nerve.
      Then {they} sat up, rinsed, and tried out {their} {smile/smiles}.
  - ages: any
    scene: { room: clinic, pose: hold, mood: happy, prop: toothbrush }
    simple: |
      The dentist’s tools looked small to {hero} now.
      + After all, {they} had {feat}.
      {they} leaned back and showed each tooth.
    rich: |
      The dentist let {hero} hold the tiny mirror and ask about every tool.
      Up close, they were smaller and duller than {they} had pictured.
      + One of them turned out to be nothing but a straw.
      It was far less strange than {land}, so {they} leaned back and opened wide.
