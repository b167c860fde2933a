label: Missing someone
need: comfort
keywords: [
  missing someone, miss you, misses mom, misses dad, misses mommy, misses daddy, misses grandma,
  misses grandpa, missing mom, missing dad, missing grandma, missing grandpa, far away,
  lives far away, long distance, away for work, work trip, business trip, traveling for work,
  out of town, mom is away, dad is away, deployed, deployment, military, overseas, in prison,
  friend moved away, best friend moved, homesick, grandma died, grandpa died, grandmother died,
  grandfather died, nana died, mom died, dad died, died, passed away, death, funeral, grief,
  grieving, in heaven, lost her grandma, lost his grandpa, loved one, misses her, misses his,
  misses their, misses me, misses us, mom in hospital, dad in hospital, grandma in hospital,
  grandpa in hospital, baby died, lost the baby, miscarriage, stillborn, baby brother died,
  baby sister died, brother died, sister died, friend died, grandma passed, grandpa passed,
  left for college, off to college, in jail, incarcerated, works nights, works away,
  gone for a week, gone for a month, gone all week, is away, are away, moved far, passed last,
  lost my mom, lost my dad, asks for dad, asking where dad, asking where mom, asking where grandma,
  video calls, facetime, hospice, memorial, teacher left, nanny left, flew home,
  went home yesterday, lives somewhere else, lives in another, away all week, doesn't see her dad,
  doesn't see his dad, doesn't see her mom, doesn't see his mom,
  ]
hints: [
  miss, away, gone, abroad, navy, army, college,
  ]

openings:
  - ages: any
    scene: { room: living_room, pose: sit, mood: sad }
    simple: |
      [group] {hero} each had someone to miss.
      [else] {hero} missed someone very much.
      + The missing felt like a hug with no one in it.
    rich: |
      [group] Each of {hero} missed someone, and today that felt extra hard.
      [else] Someone {hero} loved was not there, and today that felt extra hard.
      The missing felt like a hug with nobody inside it.
      + Some days it was small, and other days it filled the room.
      {they} sat by the window and watched the light change.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: sad, prop: letter }
    simple: |
      [group] {hero} each held a photo of someone they missed.
      [else] {hero} held a photo of someone {they} missed.
      + The smile was there, but the hug was not.
    rich: |
      [group] {hero} each had a photo of someone they missed, and knew every inch of it.
      [else] {hero} had a photo of someone {they} missed, and {they} knew every inch of it.
      It had the smile just right, but it could not do the voice.
      + It could not do the laugh, either, or the warm hands.
      {they} held it by the edges and looked for a long time.
  - ages: any
    scene: { room: kitchen, pose: think, mood: sad }
    simple: |
      Someone {hero} loved was not there.
      + Meals did not feel the same.
    rich: |
      There was a place at the table where someone ought to be.
      {hero} had so many things saved up to tell that person.
      + They were mostly small things, the kind that nobody else would get.
      {they} looked at the empty chair while the kitchen clock ticked on.
  - ages: any
    scene: { room: living_room, pose: sit, mood: sad, prop: blanket }
    simple: |
      A song made {hero} miss someone dear.
      + Oh, how {they} wished that someone was here.
    rich: |
      {hero} had been fine all day, until a certain song came on.
      It belonged to someone {they} loved, who was not there to sing it.
      + Missing could sneak up like that, right in the middle of nothing.
      The last note faded, and {they} stayed still so as not to lose it.

echoes:
  - ages: any
    simple: |
      {hero} wished that one dear someone was here.
    rich: |
      {hero} wished for the one person who would have known what to say.
  - ages: any
    simple: |
      {hero} wished for a hug from someone far away.
    rich: |
      {hero} could almost hear the person {they} missed, saying not to give up.
  - ages: any
    simple: |
      That someone would have known what to do.
    rich: |
      The missing gave a tug, like a string with someone dear at the other end.
  - ages: any
    simple: |
      That someone would tell {hero} to keep trying.
    rich: |
      {hero} knew someone who would be proud of {them} just for trying.

endings:
  - ages: any
    scene: { room: bedroom, pose: hold, mood: calm, prop: letter }
    simple: |
      {hero} drew {companion} on a card for that someone.
      + The whole trip went in it, with hearts.
      It said, “I miss you, and I love you.”
    rich: |
      The person {hero} missed would have loved {companion}, so {they} began a letter.
      The whole adventure went in, with pictures down the side.
      + While {they} worked on it, that person did not feel so far.
      At the bottom, in {their} biggest letters, {they} put, “I love you.”
  - ages: any
    scene: { room: living_room, pose: sit, mood: calm, prop: blanket }
    simple: |
      {companion} had let {hero} help, so {they} asked for help too.
      + A grown-up came and sat close.
      They told stories of the one they missed.
    rich: |
      {companion} had not managed alone, so {hero} told a grown-up who {they} had been missing.
      “Me too,” said the grown-up, and lifted one side of the blanket.
      + The grown-up knew a story about that person that {they} had never heard.
      {they} moved in close, and they swapped stories about that person.
  - ages: any
    scene: { room: living_room, pose: breathe, mood: calm, prop: star }
    simple: |
      {hero}’s love had reached all the way to {land}.
      + Love is good at going far.
      So {they} sent some to the one {they} missed.
    rich: |
      {hero} had been a long way off, and the love had reached the whole time.
      It did not seem to care about distance at all.
      + {they} could feel it under one hand, going along as steady as ever.
      If it could find {land}, it could find the one {they} missed, so {they} sent some.
  - ages: any
    scene: { room: kitchen, pose: cheer, mood: happy }
    simple: |
      {hero} still missed that someone.
      + But now there was news to save up.
      “You would like {companion},” {they} whispered.
    rich: |
      {hero} still missed that someone and supposed {they} would go on missing.
      But {they} had that person’s favorite song, and nobody could take it away.
      + {they} even had the part that the person always got wrong.
      “You’d like {companion},” {they} said, and then sang every verse.
