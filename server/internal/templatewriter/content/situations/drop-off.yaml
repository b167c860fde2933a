label: Drop-off
need: courage
keywords: [
  drop-off, drop off, dropoff, dropping off, dropped off, daycare drop off, school drop off,
  morning drop off, cries at drop off, separation anxiety, saying goodbye, say goodbye,
  hard goodbyes, goodbye at the door, clingy, clinging, won't let go, cries when i leave,
  when i leave, when i go to work, back to work, doesn't want me to leave,
  doesn't want to go to school, won't go to school, school refusal, going to daycare, babysitter,
  sitter, nanny, grown-ups come back, left at daycare, hard time separating, go to work,
  wants mommy, wants daddy, wants mom, wants dad, morning arrival, arriving at school,
  cries for mom, cries for dad, when dad leaves, when mom leaves, when we leave her,
  when we leave him, leave her at, leave him at, misses me at school, hates school, hates daycare,
  stay home from school, hangs on to me, attached to me, velcro, au pair, date night,
  leave the room, at the gate, begs to stay home, says bye, say bye, after mom leaves,
  after dad leaves, when parents leave, at the classroom door, at the school door,
  ]
hints: [
  goodbye, bye, arrival, daycare, childcare, nursery, cling, separate, apart, without me, come back,
  wants me, follows me, leave her, leave him, out of sight, gym childcare,
  ]

openings:
  - ages: young
    scene: { room: classroom, pose: hold, mood: worried, prop: backpack }
    simple: |
      It was time to say bye, and {hero} held on tight.
      + The hug did not feel done yet.
    rich: |
      It was drop-off time, and {hero} {was} not ready for the goodbye.
      {they} held on to {their} {grown-up’s sleeve/grown-ups’ sleeves} with every finger.
      + The day ahead looked very long from this end of it.
      For a moment, nobody in the doorway moved at all.
  - ages: older
    scene: { room: playground, pose: think, mood: worried, prop: backpack }
    simple: |
      It was time to go in, but {hero} hung back.
      + No one could see the knot inside.
    rich: |
      {hero} felt too old to mind being dropped off, and minded anyway.
      {they} checked {their} {bag/bags} for something that was not missing, just to gain a minute.
      + From the outside it probably looked like any other morning.
      The last few people went in, and the doors sighed shut.
  - ages: any
    scene: { room: classroom, pose: wave, mood: sad }
    simple: |
      {hero} waved goodbye, and felt sad.
      + {their} {grown-up/grown-ups} would be back, but not yet.
    rich: |
      {hero} waved at the window until there was no one left to wave to.
      {their} {grown-up/grown-ups} would come back later, but later felt a long way off.
      + Behind {them}, the room was starting its day, and {they} could not turn around.
      {they} watched a small patch of breath fade slowly from the glass.
  - ages: any
    scene: { room: playground, pose: stand, mood: worried, prop: backpack }
    simple: |
      “Can’t you stay?” asked {hero} at the gate.
      + “I’ll be back,” said {their} {grown-up/grown-ups}, “I always am.”
    rich: |
      “Couldn’t you stay, just for today?” asked {hero} at the gate.
      {their} {grown-up/grown-ups} smiled and promised to be back at the usual time.
      + It was a good promise, but it was not the same as staying.
      {they} looked at the front door, and {their} {stomach/stomachs} went tight.
  - ages: any
    scene: { room: classroom, pose: sit, mood: sad, prop: backpack }
    simple: |
      The goodbye was over, and {hero} felt small.
      + There was a lump where {their} voice should be.
    rich: |
      The goodbye had gone by too fast, the way it always did.
      {hero} could still feel the warm place where the hug had been.
      + Other people seemed to sail right in, and {they} wondered how it was done.
      {they} sat down beside the coats and did not take {theirs} off.

echoes:
  - ages: any
    simple: |
      {hero} wished for one more hug.
    rich: |
      {hero} wished {their} {grown-up/grown-ups} were there to say what to do.
  - ages: any
    simple: |
      {hero} felt wobbly, like at goodbye time.
    rich: |
      {hero} had the same wobbly feeling that came right after a goodbye.
  - ages: any
    simple: |
      {hero} still had that goodbye hug, and it helped.
    rich: |
      {hero} checked, and the goodbye hug was still there, warm as ever.
  - ages: any
    simple: |
      {hero} wished {their} {grown-up/grown-ups} could help.
    rich: |
      There was no grown-up here to help, so it was up to {hero}.

endings:
  - ages: any
    scene: { room: classroom, pose: wave, mood: happy }
    simple: |
      {hero}’s goodbye hug had lasted the whole way.
      + So it would last until pickup, too.
      {they} hung up {their} things and went in.
    rich: |
      {hero} found that the goodbye hug had lasted through the whole adventure.
      If it could do that, it could surely last until pickup.
      + {they} hung up {their} things and smoothed {their} sleeves.
      {they} had {feat} already, and now {they} went in to say good morning.
  - ages: any
    scene: { room: classroom, pose: sit, mood: happy, prop: crayons }
    simple: |
      {hero} went in and found the crayons.
      + Pickup time would come, just like always.
      {they} drew {companion}, to show at pickup time.
    rich: |
      {hero} still missed {their} {grown-up/grown-ups}, but there was room for other things too.
      There was a free seat, for one, and a stack of clean paper.
      + A day went faster with something in it.
      {they} sat down and began a drawing of {companion}, to hand over at pickup.
  - ages: any
    scene: { room: classroom, pose: walk, mood: calm }
    simple: |
      “Come on in,” the teacher told {hero}.
      + {they} sent one last wave to the door.
      “Guess what, {I/we} {feat}!”
    rich: |
      A kind voice called {hero} by name and said there was a spot saved.
      {they} sent one last wave toward the street, for luck.
      + The same door that let people out would let them back in later.
      Then {they} went in, to see who would believe that {they} had {feat}.
  - ages: any
    scene: { room: classroom, pose: cheer, mood: happy, prop: blocks }
    simple: |
      {hero} had come back, and grown-ups do too.
      + That was a good thing to know.
      So {they} went in to play until then.
    rich: |
      {hero} had gone a very long way, and here {they} {were} again.
      So that was how it worked, and it worked for grown-ups too.
      + They went off, did what they had to, and came back with things to tell.
      Pickup time would come, so {they} went to tell the others about {companion}.
