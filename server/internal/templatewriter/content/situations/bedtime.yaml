label: Bedtime
need: settle
night: true
keywords: [
  bedtime, bed time, bed, go to bed, going to bed, stay in bed, out of bed, own bed, big kid bed,
  sleep, go to sleep, fall asleep, can't sleep, won't sleep, sleep alone, sleep through the night,
  sleepy, overtired, pajamas, pjs, jammies, good night, goodnight, night night, nighttime, tonight,
  lights out, tuck in, wind down, lullaby, bedtime routine, evening routine, wide awake,
  stay up late, wakes up at night, one more story, sweet dreams, insomnia, ready for bed,
  getting ready for bed, bedtime story, before bed, at bedtime, put to bed, put to sleep, asleep,
  up late, up too late, wired, comes into our room, comes into our bed, middle of the night,
  night waking, co-sleeping, sleep regression, fights sleep, fights bedtime, drift off, toddler bed,
  crib to bed, bunk bed, night routine, sleep training, lights off, up all night, sleeps in our bed,
  before sleep, nite nite, stays up, dreamland, sleepytime, melatonin,
  ]
hints: [
  night, evening, cozy, soothing, gentle, calm, relaxing, peaceful, quiet, dream, awake, pillow,
  blanket, yawn, snuggle, cuddle, tuck, stall, midnight, 7pm, 8pm, 9pm, 10pm, 11pm, 2am, 3am, 4am,
  crib, restless, bouncing off the walls,
  ]

openings:
  - ages: any
    scene: { room: bedroom, pose: sit, mood: calm, prop: blanket }
    simple: |
      [group] At the sleepover, {hero} were wide awake.
      [else] It was bedtime, but {hero} {was} wide awake.
      + Even {their} toes were not tired.
    rich: |
      [group] It was bedtime at the sleepover, but no one had told {hero}.
      [else] It was bedtime, and everyone seemed to know it except {hero}.
      [young] The toys were asleep in their box, and the socks were asleep on the floor.
      [else] {they} had tried both sides of the pillow, and neither one worked.
      + How could anyone sleep with so much of the day still buzzing inside?
      {they} lay very still and listened to the small sounds of the night.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: frustrated, prop: book }
    simple: |
      [group] At the sleepover, {hero} were not sleepy at all.
      [else] {hero} {was} tucked in bed, not sleepy at all.
      + Click went the lamp, and the room grew still.
    rich: |
      [group] “Five more minutes,” begged {hero}, at bedtime on their sleepover.
      [else] “Five more minutes,” said {hero}, who had already had fifteen.
      [young] There had been one more story, one more drink, and one more hug.
      [else] The best ideas always seemed to show up right at bedtime.
      + It did not seem fair that a good day had to end at all.
      But the lamp clicked off, and moonlight spread across the floor.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: calm, prop: star }
    simple: |
      [group] At the sleepover, {hero} lay waiting for sleep.
      [else] {hero} {was} in bed, waiting for sleep.
      + Where could it be hiding?
    rich: |
      [group] {hero} were having a sleepover, and the sleep still had not come.
      [else] {hero} had been in bed for ages, and sleep still had not come.
      [young] It was not under the pillow, and it was not inside {their} pajamas.
      [else] {they} had counted back from a hundred and only gotten better at counting.
      + Across the street, the windows were going dark one by one.
      Through a gap in the curtains, {they} watched a single star.
  - ages: young
    scene: { room: bedroom, pose: sit, mood: sleepy, prop: blanket }
    simple: |
      [group] At the sleepover, {hero} still had the wiggles.
      [else] At bedtime, {hero} still had the wiggles.
      + The covers were too hot, then too cold.
    rich: |
      [group] At the sleepover, {hero} rolled left and right until the covers were in knots.
      [else] {hero} rolled left, rolled right, and wound the covers into a knot.
      {they} wanted to sleep, but the day kept playing over in {their} {head/heads}.
      + Somewhere down the hall, a clock was ticking much too proudly.
      At last {they} sat up in bed and let the room go quiet.
  - ages: older
    scene: { room: bedroom, pose: think, mood: worried }
    simple: |
      [group] At the sleepover, {hero} lay and thought too much.
      [else] {hero} lay in bed and thought too much.
      + One thought led to six more.
    rich: |
      [group] The lights were out at the sleepover, but {hero}’s brains had not taken the hint.
      [else] {hero} had turned out the light, but {their} {brain/brains} had not taken the hint.
      Now seemed to be the time to go over everything {they} had said since Tuesday.
      + {they} worked out how much sleep was left, which used up some more of it.
      The numbers on the clock glowed in the dark and would not change.

echoes:
  - ages: any
    simple: |
      {hero} found this as hard as falling asleep.
    rich: |
      {hero} knew from bedtime that trying harder does not always help.
  - ages: any
    simple: |
      {hero} thought of {their} warm, soft {bed/beds}.
    rich: |
      For the first time all night, {hero} thought that bed sounded rather nice.
  - ages: any
    simple: |
      It was late, and {hero} hid a yawn.
    rich: |
      It was long past bedtime now, and {hero} had to swallow a yawn.
  - ages: any
    simple: |
      {hero} felt all mixed up, like messy covers.
    rich: |
      {hero} felt as twisted up as the covers on a wide-awake night.

endings:
  - ages: any
    scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
    simple: |
      “{refrain},” whispered {hero}, snug in bed.
      + The moon peeked in to say good night.
      One breath, two breaths, and {they} {were} asleep.
    rich: |
      The covers were still warm, as if they had been saving {hero} a place.
      “{refrain},” {they} whispered, and the words came out soft and slow.
      + The moon slid a little way along the windowsill.
      Somewhere between one breath and the next, {they} fell asleep.
  - ages: any
    scene: { room: bedroom, pose: sleep, mood: calm, prop: star }
    simple: |
      {hero} curled up in bed and yawned, “{refrain}.”
      + The stars could stay up, just this once.
      Soon {they} {were} fast asleep.
    rich: |
      {hero} sank into bed, tired all the way through at last.
      {they} meant to go over the whole adventure, right from the start.
      + There was so much of it that {they} wanted to keep.
      {they} got as far as “{refrain},” and then {they} {were} asleep.
  - ages: any
    scene: { room: bedroom, pose: sleep, mood: sleepy }
    simple: |
      “{refrain},” {hero} told the pillow.
      + It had never felt so soft.
      Then {their} eyes closed, and the dreams came in.
    rich: |
      {hero} pulled the blanket up and told the pillow, “{refrain}.”
      [young] Then {they} said good night to {their} toes, {their} knees, and {their} {nose/noses}.
      [else] One by one, {their} thoughts went out like the lights along a street.
      + Nothing needed doing now, and nothing needed finding.
      When a grown-up looked in at the door, {they} {were} sound asleep.
  - ages: any
    scene: { room: bedroom, pose: sleep, mood: calm, prop: blanket }
    simple: |
      {hero} tucked in tight and hummed, “{refrain}.”
      + The hum got smaller and smaller.
      Hush, now, for {they} {were} asleep in bed.
    rich: |
      Bed had never felt so wide and soft to {hero} before.
      {they} hummed “{refrain}” until it was hardly a sound at all.
      + Outside, the wind turned the leaves over gently, one at a time.
      Then {their} eyes closed, and {they} slept the whole night through.
