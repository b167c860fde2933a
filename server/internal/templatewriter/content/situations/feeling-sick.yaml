label: Feeling sick
need: settle
keywords: [
  feeling sick, sick, sick day, home sick, sick in bed, stuck in bed, illness, unwell,
  not feeling well, doesn't feel well, under the weather, poorly, has a cold, bad cold, flu, fever,
  cough, coughing, sneezing, runny nose, stuffy nose, sore throat, strep, ear infection, earache,
  headache, tummy ache, stomach ache, stomachache, stomach bug, tummy bug, throwing up, chickenpox,
  covid, virus, allergies, taking medicine, medicine, get well, get better, recovering, broken arm,
  broken leg, injured, is ill, feeling ill, threw up, vomiting, with a cold, caught a cold,
  broke arm, broke leg, broke wrist, in a cast, sprained, pink eye, stomach hurts, tummy hurts,
  head hurts, ear hurts, throat hurts, belly ache, rsv, croup, rash, hand foot and mouth, puking,
  nauseous, diarrhea, antibiotics, sniffles, congested, temperature, feels yucky, feels icky,
  not well, quarantine, concussion, inhaler, crutches,
  ]
hints: [
  hurts, ache, pain, sore, itchy, germ, bug, asthma, cast, boo boo, owie, scraped, stung, healing,
  stay home, tylenol, lice, snot, miserable, pneumonia, bed rest,
  ]

openings:
  - ages: any
    scene: { room: bedroom, pose: sit, mood: sad, prop: blanket }
    simple: |
      [group] A cold had gone around, and {hero} felt sick.
      [else] {hero} did not feel well at all.
      + Even {their} hair felt tired.
    rich: |
      [group] A cold had gone around, and even {hero}’s hair seemed tired.
      [else] {hero} did not feel well, and even {their} hair seemed tired.
      {they} wanted to be better now, and not in a few days.
      + It was a dull sort of job, lying there while a body did its mending.
      {they} gazed at a mark on the ceiling that looked a bit like a map.
  - ages: any
    scene: { room: living_room, pose: sit, mood: sad, prop: blanket }
    simple: |
      [group] {hero} had all caught a cold, and had to rest.
      [else] {hero} felt sick and had to rest.
      + Outside, the fun went on without {them}.
    rich: |
      [group] {hero} had all caught the same cold, and were missing everything.
      [else] {hero} {was} stuck on the couch, feeling sick and missing everything.
      Somewhere, people were having an ordinary day and not even enjoying it.
      + Staying home had always sounded better than it turned out to be.
      {they} listened to the far-off sounds of the street until they faded.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: sleepy, prop: teddy }
    simple: |
      [group] {hero} were all stuck in bed with a cold.
      [else] {hero} {was} stuck in bed, feeling sick.
      + {they} felt too tired to play and too bored to sleep.
    rich: |
      [group] The whole class had a cold, and it seemed to have lasted a month.
      [else] It was a sick day, and it had been going on for about a month.
      {hero} felt too worn out to do anything and too bored to do nothing.
      + The toast on the plate had one small bite out of it.
      {they} watched the curtain breathe slowly in and out.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: frustrated, prop: blanket }
    simple: |
      [group] {hero} all had colds, and felt yucky.
      [else] {hero} felt sick and yucky.
      + “Try to rest,” a grown-up said.
    rich: |
      [group] {hero} had all caught a cold, and had been told to rest.
      [else] A grown-up had tucked {hero} in and said to try to rest.
      But it was hard to get comfortable when everything felt all wrong.
      + The blanket was too much, and no blanket was not enough.
      {they} turned {the pillow to its cool side/their pillows to the cool side} and lay there, blinking.

echoes:
  - ages: any
    simple: |
      {hero} felt droopy, and had to go slow.
    rich: |
      {hero} did not have much strength today, so it would have to be brains.
  - ages: any
    simple: |
      Like getting well, this would take time.
    rich: |
      This was like getting well, which could not be hurried either.
  - ages: any
    simple: |
      {hero} wished for a cool, soft pillow.
    rich: |
      {hero} thought of the cool pillow at home and took a moment to rest.
  - ages: any
    simple: |
      At least {hero} had forgotten to feel sick.
    rich: |
      At least {hero} had gone a whole minute without thinking about being sick.

endings:
  - ages: any
    scene: { room: bedroom, pose: sleep, mood: calm, prop: blanket }
    simple: |
      {hero} had {feat}, on a sick day!
      + That was enough work for now.
      {they} closed {their} eyes to rest.
    rich: |
      {hero} sank back on the {pillow/pillows}, and it felt good to be lying down.
      {their} {body/bodies} had been working away on the problem the whole time.
      + The kindest thing was to keep quiet and let the work go on.
      {they} had {feat}, which was plenty, and {they} drifted into a long rest.
  - ages: any
    scene: { room: living_room, pose: sit, mood: calm, prop: blanket }
    simple: |
      {hero} had taken good care of {companion}.
      + It was nice to be cared for, too.
      Now a grown-up came to tuck {them} in.
    rich: |
      A grown-up came in and laid a cool hand on {hero}’s {forehead/foreheads}.
      After such a long way, it was good to be looked after.
      + The blanket got straightened, and the pillow got plumped.
      {they} had looked after {companion}, and now it was {their} turn to rest.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: calm, prop: blanket }
    simple: |
      {hero} made a nest of pillows.
      + The fun would still be there next week.
      {companion} would want {them} to rest and get well.
    rich: |
      {hero} built a nest of pillows, with everything in reach.
      If {they} had to rest, {they} might as well be excellent at it.
      + The world outside would keep {their} place until {they} came back.
      {they} left a space for {companion}, just in case, and curled up in the middle.
  - ages: any
    scene: { room: bedroom, pose: sleep, mood: sleepy, prop: teddy }
    simple: |
      {hero} still felt sick, but not so glum.
      + Now there was a good trip to dream of.
      {they} napped, and dreamed of {companion}.
    rich: |
      {hero} did not feel all better, but {they} did feel less gloomy.
      It was not everyone who could go so far on a sick day.
      + There was plenty to think about now, with {their} eyes closed.
      {they} went over it all again, and dozed off at the part with {companion}.
