label: Potty time
need: courage
keywords: [
  potty, potty time, potty training, potty train, potty trained, use the potty, sit on the potty,
  going potty, potty chair, potty break, toilet, toilet training, toilet learning, toileting,
  use the toilet, scared of the toilet, bathroom, bathroom break, restroom, public bathroom, flush,
  flushing, pee, poop, pooping, holding it, withholding, having accidents, wet pants, bedwetting,
  wets the bed, diaper, diapers, no more diapers, pull-ups, underwear, undies, big kid underwear,
  potty accidents, wets herself, wets himself, pullups, nappy, nappies, loo, poo, pee pee, tinkle,
  wet her pants, wet his pants, wiping, constipated, training pants, stay dry, dry at night,
  number two, hand dryer, pee on, poop on, pee in, poop in,
  ]
hints: [
  wet, wipe, dry, accident, hold it, bottom, soiled,
  ]

openings:
  - ages: any
    scene: { room: living_room, pose: sit, mood: worried, prop: blocks }
    simple: |
      [young] {hero} felt the potty wiggle.
      [else] {hero} needed the bathroom.
      + But {they} did not want to stop and do it.
      So {they} sat very, very still.
    rich: |
      [young] {hero} had the wiggly feeling that meant it was potty time.
      [else] {hero} needed the bathroom and had been putting it off for a while.
      But going meant stopping, and {they} {were} right in the middle of something.
      + Maybe if {they} paid no attention, it would go and bother someone else.
      {they} sat extremely still and tried to think of other things.
  - ages: any
    scene: { room: bedroom, pose: think, mood: worried }
    simple: |
      [young] {hero} took a long look at the potty.
      [else] {hero} took a long look at the bathroom door.
      + It was a new thing, and new things are odd.
      “Not yet,” {they} whispered.
    rich: |
      [young] The potty was waiting, and {hero} {was} not so sure about it.
      [else] The bathroom was just down the hall, and {hero} {was} not so sure about it.
      The seat was cold, and the room made every sound bigger.
      + Other people acted as though there was nothing to it.
      {they} stopped outside the door and looked at the light underneath.
  - ages: any
    scene: { room: living_room, pose: sit, mood: sad }
    simple: |
      Sometimes {hero} got to the toilet late.
      + “That’s okay, you’re learning,” a grown-up said.
      {they} sat and hoped for next time.
    rich: |
      {hero} did not always make it to the toilet in time.
      A grown-up said that every body learns at its own speed, and nobody was upset.
      + Still, {they} wished {their} {body/bodies} would give a bit more notice.
      {they} sat quietly and listened for the next small signal.
  - ages: any
    scene: { room: living_room, pose: think, mood: worried }
    simple: |
      {hero} did not like the loud flush.
      + Whoosh, it went, like a big wet sneeze.
      So {they} stayed out in the quiet hall.
    rich: |
      {hero} would not have minded the toilet if it were not for the flush.
      It roared like a lion with a mouthful of water.
      + It never did anything else, but it did that every time.
      {they} waited in the hall, where it was nice and quiet.

echoes:
  - ages: any
    simple: |
      Some things take a lot of tries.
    rich: |
      Some things take many tries, as {hero} knew from the bathroom at home.
  - ages: any
    simple: |
      It was an oops, and an oops is okay.
    rich: |
      {hero} knew by now that things can go wrong while you learn, and nobody minds.
  - ages: any
    simple: |
      {hero} stopped to listen to {their} {tummy/tummies}.
    rich: |
      {hero} stopped and paid attention, the way you do when your body has news.
  - ages: any
    simple: |
      Some things can’t be rushed, as {hero} knew.
    rich: |
      Sometimes, {hero} knew, you just have to sit a while and not force it.

endings:
  - ages: any
    scene: { room: living_room, pose: walk, mood: happy }
    simple: |
      “{refrain},” said {hero}, just in time.
      + The fun could wait right there.
      [young] Off {they} went, and sat on the potty.
      [else] Off {they} went to the bathroom, in good time.
    rich: |
      The signal came again, and this time {hero} listened to it.
      Whatever {they} {were} doing would still be there in two minutes.
      + It had waited through a whole adventure, after all.
      [young] “{refrain},” {they} said, and went and sat right down on the potty.
      [else] “{refrain},” {they} said, and got to the bathroom in plenty of time.
  - ages: any
    scene: { room: living_room, pose: cheer, mood: happy }
    simple: |
      “{refrain},” said {hero}, and tried the toilet.
      + Trying was the whole job.
      Then {they} washed {their} hands, so proud.
    rich: |
      “{refrain},” said {hero}, and went into the bathroom to try.
      Trying was the whole job, whether anything came of it or not.
      + {they} took {their} time, and nobody rushed {them}.
      Afterward {they} washed {their} hands and gave the mirror a proud nod.
  - ages: any
    scene: { room: living_room, pose: cheer, mood: happy, prop: star }
    simple: |
      “{refrain},” said {hero}, and used the toilet.
      + The flush was just water, going for a ride.
      Then {they} made it go whoosh!
    rich: |
      {hero} used the toilet, and then there was only the flush to go.
      It was only water, and it could not start until {they} said so.
      + That put {them} in charge, when you thought about it.
      “{refrain},” {they} said, and pushed the handle.
  - ages: any
    scene: { room: living_room, pose: walk, mood: determined }
    simple: |
      “I need the toilet,” said {hero}.
      + A grown-up gave a big thumbs-up.
      “{refrain},” {they} hummed, and got there.
    rich: |
      A little later, {hero} noticed the feeling before anyone had to ask.
      “Back in a minute,” {they} said, as if it were nothing much.
      + The grown-up looked up, smiled, and wisely did not make a fuss.
      {they} hummed “{refrain}” down the hall and shut the bathroom door.
