label: Going outside
need: switch
keywords: [
  going outside, go outside, outside, outside time, outdoor time, outdoor play, outside play,
  play outside, playing outside, heading out, recess, playground, park, going to the park, yard,
  backyard, fresh air, go for a walk, nature walk, coat, coats on, put on coat, jacket, zipper,
  boots, rain boots, mittens, gloves, snowsuit, snow pants, winter gear, rain gear, sunscreen,
  sun hat, bundle up, won't go outside, walk around the block, neighborhood walk, go out and play,
  out to play, raincoat, rain suit, wellies, hats and gloves, gross motor time, sandbox,
  walking rope, snow gear, play yard, go to the playground, ready to go outside, ready for outside,
  ready for recess, out to the playground,
  ]
hints: [
  outdoors, walk, zip, hat, scarf, layers, gear, puddle, swings, slide, garden, sunshine, cold out,
  go out, stroller,
  ]

openings:
  - ages: any
    scene: { room: classroom, pose: hold, mood: frustrated, prop: hat }
    simple: |
      {hero} had to go out, but {their} {zipper/zippers} stuck.
      + It would not go up, and it would not go down.
    rich: |
      It was time to go outside, and a zipper had other plans.
      {hero} tugged it up and tugged it down, but it would not budge.
      + All that fresh air was out there, being used by other people.
      {they} let go, sat down by the coat hooks, and took a breath.
  - ages: any
    scene: { room: living_room, pose: think, mood: worried }
    simple: |
      {hero} did not want to go outside.
      + Inside was so snug and warm.
    rich: |
      “Time for some fresh air,” said a grown-up, reaching for the door.
      {hero} thought the air inside was still perfectly good.
      + Outside might be too cold, too hot, too bright, or too wet.
      {they} looked through the glass at one leaf, trembling on its branch.
  - ages: any
    scene: { room: classroom, pose: sit, mood: frustrated, prop: hat }
    simple: |
      {hero} wanted to go out, not get ready.
      + First came shoes and coats and hats.
    rich: |
      {hero} wanted to be outside now, without all the getting ready.
      [young] But first there were shoes, and sleeves, and a runaway hat.
      [else] But first there were shoes to dig out and a jacket to track down.
      + Dogs never had to go through any of this.
      {they} sat by the door with one shoe on and listened to the wind.
  - ages: any
    scene: { room: living_room, pose: stand, mood: calm, prop: umbrella }
    simple: |
      It was outside time, but {hero} hung back.
      + What was there to do out there?
    rich: |
      It was outdoor time, and {hero} had gotten as far as the door.
      {they} could not think of a single thing to do out there.
      + It would only be the same old ground under the same old sky.
      A thin breeze slid under the door and then went still.

echoes:
  - ages: any
    simple: |
      The plan was stuck, like a bad zipper.
    rich: |
      The whole plan had jammed, just like a zipper halfway up a coat.
  - ages: any
    simple: |
      {hero} needed a breath of fresh air.
    rich: |
      {hero} took a big gulp of air and thought of the wide sky over the yard.
  - ages: any
    simple: |
      Shoes and coats were easy next to this.
    rich: |
      Getting ready to go outside had been nothing at all next to this.
  - ages: any
    simple: |
      Going out to play would be easy next to this.
    rich: |
      Starting was the hard part, the same as getting out the door.

endings:
  - ages: any
    scene: { room: playground, pose: cheer, mood: happy, prop: ball }
    simple: |
      {hero} had {feat}, so coats were easy.
      + Zip went the zipper, and the door swung wide.
      Out {they} went, into the big, fresh day.
    rich: |
      Having {feat}, {hero} zipped up {their} {jacket/jackets} in one go.
      Even the shoes went on without an argument.
      + The door swung open on a smell of grass and weather.
      Out {they} went, under more sky than {they} could ever use.
  - ages: any
    scene: { room: playground, pose: walk, mood: happy, prop: kite }
    simple: |
      {hero} got all set, from hat to shoes.
      + The wind was waiting to play.
      Out {they} went, going {sound} like {companion}!
    rich: |
      {hero} got ready from the top down and did not miss a thing.
      The wind was rattling the door like a friend who could not wait.
      + It had already been through all the leaves once without {them}.
      {they} went out to meet it with a loud {sound}, just as {companion} would have.
  - ages: any
    scene: { room: playground, pose: think, mood: happy, prop: flower }
    simple: |
      What if {companion} was out in the yard?
      + There might be tracks to find.
      {hero} got {their} shoes on and went to see.
    rich: |
      {hero} pushed the door wide open, half expecting to see {companion}.
      Outside looked different now, like a place where anything might turn up.
      + A trail of tiny prints led off along the fence.
      {they} headed out into the open air and started to explore.
  - ages: any
    scene: { room: playground, pose: cheer, mood: happy, prop: hat }
    simple: |
      On went {hero}’s shoes and {coat/coats}.
      + That did not take long at all!
      Out {they} went, to play at being {companion}!
    rich: |
      One sleeve, two sleeves, and {hero} {was} ready before the grown-ups were.
      {they} waited at the door, planning how to turn the yard into {land}.
      + It was a new feeling, being the {one/ones} to say hurry up.
      Then the latch clicked, and {they} burst out into the daylight.
