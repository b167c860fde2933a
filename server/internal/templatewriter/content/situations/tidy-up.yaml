label: Tidy up
need: switch
keywords: [
  tidy, tidy up, tidying, tidy time, clean up, cleanup, clean-up, cleaning, clean up time,
  clean room, clean her room, clean his room, clean their room, messy room, mess, messy, clutter,
  put away, put toys away, putting things away, pick up toys, picking up toys, pack away,
  pack up toys, toys everywhere, toys on the floor, toy box, chores, helping out, housework, sweep,
  laundry, make the bed, organize, sort toys, room is a disaster, all over the floor, on the floor,
  pigsty, put back, back on the shelf, back on the shelves, back in the bin, dumps, dump out,
  stuff everywhere, legos everywhere, blocks everywhere, clothes everywhere, pick up after,
  straighten up, declutter, reset the room, pack it away, clear the table, classroom jobs, hamper,
  vacuum, dishes, stuff all over, toys all over, block area, pick up blocks, pick up her room,
  pick up his room, leaves stuff, leaves toys,
  ]
hints: [
  everywhere, bin, shelf, floor, playroom, scattered, neat, sort, trash, spill, basket, dust,
  helper, jobs, responsibility, stepping on, tornado,
  ]

openings:
  - ages: any
    scene: { room: living_room, pose: think, mood: worried, prop: blocks }
    simple: |
      {hero} had to tidy up, and what a mess!
      + There was stuff on top of other stuff.
    rich: |
      It was time to tidy up, and the floor had completely disappeared.
      [young] There were blocks in the shoes and crayons in the blocks.
      [else] There were piles, and some of the piles had piles of their own.
      + It had been so easy to make, and it had only taken an hour.
      {hero} sat in the middle of the mess, with no idea where to start.
  - ages: young
    scene: { room: classroom, pose: hold, mood: frustrated, prop: box }
    simple: |
      {hero} did not want to clean up.
      + Clean-up time always came too soon.
    rich: |
      “Clean-up time,” called a grown-up, in a much too cheerful voice.
      {hero} looked at the hundred things that were out, and then at the bin.
      + Getting things out was fun, so why was putting them back so dull?
      The empty bin looked back at {them} and did not offer to help.
  - ages: older
    scene: { room: bedroom, pose: think, mood: frustrated, prop: box }
    simple: |
      {hero} had to clean up before anything fun.
      + It did not look that bad, with the lights off.
    rich: |
      Nothing fun was allowed to happen until {hero} had cleaned up.
      {they} had explained that it was not a mess but a system.
      + Then {they} had been asked to find one thing in it, and the case fell apart.
      {they} studied the heap where a chair had last been seen.
  - ages: any
    scene: { room: living_room, pose: sit, mood: frustrated, prop: broom }
    simple: |
      {hero} wished the mess would clean itself.
      + {they} even asked it nicely.
    rich: |
      {hero} had a plan for the mess, which was to wait until it left.
      So far the plan had taken ten minutes and had not worked.
      + If anything, the heap by the door looked a little bigger.
      {they} gave it one more long, hard stare, and nothing moved.
  - ages: any
    scene: { room: classroom, pose: hold, mood: sad, prop: blocks }
    simple: |
      {hero} had so many toys to put away.
      + So far, {they} had done just one.
    rich: |
      {hero} had been tidying for ages and had put away exactly one thing.
      [young] Every toy {they} picked up wanted to be played with first.
      [else] Everything {they} picked up turned out to be worth a second look.
      + At this rate, the room would be clean in about nine years.
      {they} stopped, sighed, and listened to the mess just lying there.

echoes:
  - ages: any
    simple: |
      {hero} felt lost, just like in that big mess.
    rich: |
      {hero} felt the way {they} had about the mess, with no idea where to begin.
  - ages: any
    simple: |
      Like {hero}’s mess, this would not fix itself.
    rich: |
      {hero} could see that this would not fix itself, any more than a mess would.
  - ages: any
    simple: |
      Even clean-up time was not this hard.
    rich: |
      Next to this, putting a few things away did not seem so bad.
  - ages: any
    simple: |
      {hero}’s ideas were in a mess, too.
    rich: |
      All of {hero}’s ideas lay in a heap, like things waiting to be sorted.

endings:
  - ages: any
    scene: { room: living_room, pose: hold, mood: happy, prop: box }
    simple: |
      {hero} had {feat}, so what was one mess?
      + Bit by bit, the floor came back.
      Plunk went the last thing, into the box.
    rich: |
      The mess had waited, but it looked smaller to {hero} now.
      {they} had {feat}, after all, so {they} picked up the nearest thing.
      + A patch of floor appeared, and then it grew into a path.
      Soon there was just one thing left, and {they} dropped it into the box.
  - ages: any
    scene: { room: classroom, pose: cheer, mood: happy, prop: blocks }
    simple: |
      {hero} made up a clean-up song about {companion}.
      + Red things went first, then blue, then green.
      {they} sang, and put the toys away.
    rich: |
      {hero} made up a song about {companion}, with a good, quick beat.
      Red things went away on the first verse, and blue things on the next.
      + Things that were no color at all got a verse of their own.
      On the very last note, {they} slid the last bin onto its shelf.
  - ages: any
    scene: { room: living_room, pose: hold, mood: determined, prop: broom }
    simple: |
      What if {companion} came and saw this mess?
      + There was no room for even one {companion.part}.
      Swish, swish, {hero} tidied the whole room.
    rich: |
      {hero} chose one corner and did not even look at the rest.
      {companion} might visit and need a seat, so one corner led to another.
      + Under the third one was a puzzle piece that had been lost for weeks.
      Then {they} took the broom and chased the last crumbs into the pan.
  - ages: any
    scene: { room: classroom, pose: hold, mood: happy, prop: book }
    simple: |
      {hero} made believe the toys were lost {crowd}.
      + Each one had a home to go to.
      One by one, {they} put them all away.
    rich: |
      “{I/We} {feat}, you know,” {hero} warned the mess.
      Everything had a home, and it only needed a ride to get there.
      + A grown-up looked in, blinked, and checked that it was the right room.
      {they} stood the last book on the shelf and patted it straight.
