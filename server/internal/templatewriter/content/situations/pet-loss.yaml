label: Missing a pet
need: comfort
keywords: [
  missing a pet, pet loss, lost a pet, loss of a pet, pet died, pet death, death of a pet, dog died,
  cat died, fish died, goldfish died, hamster died, rabbit died, bunny died, guinea pig died,
  bird died, puppy died, kitten died, horse died, pet passed away, dog passed away, cat passed away,
  euthanized, rainbow bridge, lost our dog, lost our cat, misses our dog, misses our cat,
  misses the dog, misses the cat, misses her dog, misses his dog, misses her cat, misses his cat,
  dog ran away, cat ran away, rehomed, goodbye to our pet, class pet died, dog put down,
  cat put down, put dog down, put cat down, dog put to sleep, cat put to sleep, put dog to sleep,
  put cat to sleep, dog passed, cat passed, puppy passed, kitten passed, hamster passed,
  rabbit passed, bunny passed, fish passed, bird passed, pet passed, hamster passed away,
  rabbit passed away, bunny passed away, fish passed away, puppy passed away, lost her dog,
  lost his dog, lost her cat, lost his cat, dog is missing, cat is missing, turtle died,
  chicken died, pony died, lizard died, was put to sleep, be put to sleep, pet is dying,
  dog is dying, cat is dying, gerbil died, rat died, frog died, snake died, gecko died,
  parakeet died, budgie died, tortoise died, betta died, hermit crab died, buried our,
  goodbye to our dog, goodbye to our cat, dog is gone, cat is gone, dog heaven, doggy heaven,
  gave away our dog, give away our dog, gave away our cat, lost our pet, euthanasia,
  vet putting down, vet put down, pet is dead, pet in heaven, dog in heaven, cat in heaven,
  cat passed last night, dog passed last night,
  ]

openings:
  - ages: any
    scene: { room: kitchen, pose: sit, mood: sad }
    simple: |
      [group] {hero} missed their class pet so much.
      [else] {hero} missed {their} pet so much.
      + The room did not feel the same.
    rich: |
      [group] The dish was in its usual place, but {hero}’s class pet was gone.
      [else] The dish was still in its usual place, but {hero}’s pet was gone.
      {they} had almost filled it that morning, before {they} remembered.
      + Remembering kept happening, and it was new every time.
      {they} sat down beside it, and the room was very quiet.
  - ages: any
    scene: { room: living_room, pose: think, mood: sad }
    simple: |
      [group] {hero} had said goodbye to the class pet.
      [else] {hero} had said goodbye to a dear pet.
      + It was the hardest goodbye of all.
    rich: |
      [group] {hero} had said goodbye to the class pet, and it still hurt.
      [else] {hero} had said goodbye to a pet, and it still hurt.
      {their} eyes kept going to its favorite spot, all on their own.
      + It was strange that such a small space could be so empty.
      The sun lay there now, in the same old place, keeping it warm.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: sad, prop: letter }
    simple: |
      [group] {hero} missed the class pet a lot.
      [else] {hero} held a photo of the pet {they} missed.
      + {they} wished for just one more day.
    rich: |
      [group] {hero} had a picture of the class pet, going soft at the corners.
      [else] {hero} had a picture of {their} pet that was going soft at the corners.
      It was a bit blurry, because good pets never do hold still.
      + {they} would have traded anything for one more plain old day together.
      {they} held it carefully and let the tears come if they wanted to.
  - ages: any
    scene: { room: living_room, pose: sit, mood: sad, prop: blanket }
    simple: |
      [group] The class pet was gone, and {hero} felt sad.
      [else] {hero}’s pet was gone, and {they} felt so sad.
      + That pet had always been good at secrets.
    rich: |
      [group] {hero} came in with news and went to tell the class pet, like always.
      [else] {hero} came home with news and went to tell {their} pet, like always.
      Halfway there, {they} remembered that there was no one to tell.
      + Nobody else had ever listened in quite that way.
      {they} stopped where {they} {were}, with the words still unsaid.

echoes:
  - ages: any
    simple: |
      {hero} wished {their} pet could be here.
    rich: |
      {hero} wished {their} pet were there, just to keep {them} company.
  - ages: any
    simple: |
      {hero} still felt sad, but wanted to help.
    rich: |
      The sadness had come along on the trip, and {hero} let it stay.
  - ages: any
    simple: |
      {hero}’s pet would have cheered {them} up.
    rich: |
      {hero} thought of {their} pet, who had loved {them} on bad days too.
  - ages: any
    simple: |
      {hero} missed {their} pet a lot just then.
    rich: |
      {hero}’s pet had never given up on anything, so {they} kept going too.

endings:
  - ages: any
    scene: { room: bedroom, pose: hold, mood: calm, prop: crayons }
    simple: |
      {hero}’s pet would have liked {companion}.
      + {they} cried a bit, and smiled a bit.
      {they} drew the two of them, side by side.
    rich: |
      {hero} drew {their} pet on its best day, doing the thing it loved most.
      {they} cried a little and smiled a little, and both felt right.
      + It took a long time, because {they} remembered so much.
      {they} put {companion} in one corner, for company, and hung it beside the bed.
  - ages: any
    scene: { room: living_room, pose: sit, mood: calm, prop: blanket }
    simple: |
      {hero} still felt sad, and told a grown-up.
      + It had helped {companion} to have someone near.
      They sat close and talked about that dear pet.
    rich: |
      {companion} had felt better with company, so {hero} went to sit with a grown-up.
      It turned out that the grown-up had been missing that pet too.
      + For a while they just missed together, which was better than doing it alone.
      Then {they} said, “Remember the time,” and told the funniest one.
  - ages: any
    scene: { room: playground, pose: sit, mood: calm }
    simple: |
      {hero} had kept {a thing} from {land}.
      + It was just right for remembering.
      {they} set it in the pet’s best spot.
    rich: |
      {hero} had brought {a thing} from {land}, and {they} carried it to a sunny spot.
      It would be a place to come and think of {their} pet.
      + Nothing {they} did had made the goodbye happen, and all the love still counted.
      {they} set it down gently and said thank you for everything.
  - ages: any
    scene: { room: living_room, pose: sit, mood: calm, prop: box }
    simple: |
      {hero} put the pet’s things in a special box.
      + It would be for keeping and for looking.
      {they} told it all about {companion}, and felt close.
    rich: |
      {hero} found a box and filled it with things {their} pet had loved.
      The missing did not go away, but now it had somewhere to live.
      + {they} left the lid loose, so that it would be easy to visit.
      {they} told the box all about {companion}, and said the pet’s name out loud.
