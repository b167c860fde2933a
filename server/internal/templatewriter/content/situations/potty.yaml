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
      [young] {hero} needed the potty, but did not want to go.
      [else] {hero} needed the bathroom, but put it off.
      + So {they} sat very, very still.
    rich: |
      [young] {hero} had the wiggly feeling that meant it was potty time.
      [else] {hero} needed the bathroom and had been putting it off for a while.
      But going meant stopping, and {they} {were} right in the middle of something.
      + Maybe if {they} paid no attention, it would go and bother someone else.
      {they} sat extremely still and tried to think of other things.
  - ages: any
    scene: { room: bedroom, pose: think, mood: worried }
    simple: |
      [young] {hero} {was} not sure about the potty.
      [else] {hero} {was} not sure about the bathroom.
      + It was a new thing, and new things are odd.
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
    rich: |
      {hero} did not always make it to the toilet in time.
      A grown-up said that every body learns at its own speed, and nobody was upset.
      + Still, {they} wished {their} {body/bodies} would give a bit more notice.
      {they} sat quietly and listened for the next small signal.
  - ages: any
    scene: { room: living_room, pose: think, mood: worried }
    simple: |
      {hero} felt shy of the big, loud toilet.
      + Whoosh, it went, like a big wet sneeze.
    rich: |
      [young] {hero} would not have minded the toilet if it were not for the flush.
      [else] {hero} avoided the bathroom down the hall, because of the noise.
      [young] It roared like a lion with a mouthful of water.
      [else] The flush in there sounded like a jet taking off.
      + It never did anything else, but it did that every time.
      {they} waited in the hall, where it was nice and quiet.

echoes:
  - ages: any
    simple: |
      {hero} knew that some things take a lot of tries.
    rich: |
      Some things take many tries, as {hero} knew from the bathroom at home.
  - ages: any
    simple: |
      That was an oops, but {hero} knew oopses are okay.
    rich: |
      {hero} knew by now that things can go wrong while you learn, and nobody minds.
  - ages: any
    simple: |
      {hero} had learned to try, and try again.
    rich: |
      {hero} had felt this unsure before, outside the bathroom door.
  - ages: any
    simple: |
      Some things can’t be rushed, as {hero} knew.
    rich: |
      Sometimes, {hero} knew, you just have to sit a while and not force it.

endings:
  - ages: any
    scene: { room: living_room, pose: walk, mood: happy }
    simple: |
      Even heroes have to go, thought {hero}.
      + {companion} would say so too.
      [young] Off {they} went, and used the toilet.
      [else] Off {they} went to the bathroom, in good time.
    rich: |
      The signal came again, and this time {hero} listened to it.
      Whatever {they} {were} doing would still be there in two minutes.
      + It had waited through a whole adventure, after all.
      [young] Even {companion} had to go sometimes, so {they} sat right down on the potty.
      [else] Even heroes of {land} take breaks, and {they} got there in plenty of time.
  - ages: any
    scene: { room: living_room, pose: cheer, mood: happy }
    simple: |
      {hero} had {feat}, so {they} tried the toilet.
      + Trying was the whole job.
      Then {they} washed {their} hands, so proud.
    rich: |
      {hero} had {feat}, and now {they} went into the bathroom to try.
      Trying was the whole job, whether anything came of it or not.
      + {they} took {their} time, and nobody rushed {them}.
      Afterward {they} flushed, washed {their} hands, and gave the mirror a proud nod.
  - ages: any
    scene: { room: living_room, pose: cheer, mood: happy, prop: star }
    simple: |
      {hero} used the toilet, all by {themself}.
      + The flush was just water, going for a ride.
      “Bye-bye, say hi to {companion}!”
    rich: |
      {hero} got to the toilet in good time, with only the flush to go.
      It was only water, and it could not start until {they} said so.
      + That put {them} in charge, when you thought about it.
      [young] “Say hello to {land},” {they} said, and pushed the handle.
      [else] It was nothing next to {land}, so {they} pushed the handle.
  - ages: any
    scene: { room: living_room, pose: walk, mood: determined }
    simple: |
      “{I/We} need the toilet,” said {hero}.
      + A grown-up gave a big thumbs-up.
      {they} {companion.moved} there like {companion}, just in time.
    rich: |
      A little later, {hero} needed the bathroom and did not put it off.
      “Back in a minute,” {they} said, as if it were nothing much.
      + The grown-up looked up, smiled, and wisely did not make a fuss.
      After {land}, it was an easy trip, and even the flush was no big deal.
