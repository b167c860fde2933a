label: Moving house
need: comfort
keywords: [
  moving house, moving, move house, we are moving, we're moving, we moved, just moved, moving away,
  moving day, big move, moving soon, moving to, new house, new home, new apartment, new room,
  new bedroom, new town, new city, new state, new country, new neighborhood, new neighbors,
  old house, old home, misses old house, leaving friends, leaving our house, relocating, relocation,
  moving truck, moving boxes, packing boxes, unpacking, selling our house, pcs, about moving,
  about the move, sold our house, sold the house, bought a house, buying a house, new place, movers,
  move across, moved here, moved to, moving in with, moving next, u-haul, uhaul, old neighborhood,
  old room, different city, different house, house is for sale, emigrating,
  ]
hints: [
  move, boxes, apartment, neighborhood, condo, lease,
  ]

openings:
  - ages: any
    scene: { room: bedroom, pose: sit, mood: sad, prop: box }
    simple: |
      [group] Some of {hero} had to move.
      [else] {hero} had to move to a new home.
      + The walls looked bare, and it was all in boxes.
    rich: |
      [group] Some of {hero} were moving, and all they owned was in boxes.
      [else] Everything {hero} owned was in a box, because of the move.
      [young] Even the night-light was in one, and nobody knew which.
      [else] A whole life had fit into nine of them, which felt a bit rude.
      + Without its things, the room hardly knew who it belonged to.
      {they} sat on the one marked THIS SIDE UP and listened to the echo.
  - ages: any
    scene: { room: living_room, pose: think, mood: worried, prop: box }
    simple: |
      [group] Some of {hero} missed their old homes.
      [else] {hero} had to move, but liked the old home best.
      + {they} knew each creak and crack of it.
    rich: |
      [group] Some of {hero} had moved, and still knew the old home by heart.
      [else] {hero} knew the old home by heart, down to which door squeaked.
      The new one did not know a thing about {them}.
      + It would not know {their} hiding spots or where the sun came in.
      Among the boxes, {they} wondered how long it took to learn a home.
  - ages: any
    scene: { room: living_room, pose: stand, mood: sad, prop: box }
    simple: |
      [group] Some of {hero} did not want to move house.
      [else] {hero} did not want to move house.
      + You can’t pack a tree, or a street, or a pal.
    rich: |
      [group] Some of {hero} were moving house, and had not been given a vote.
      [else] Nobody had let {hero} vote on moving house.
      The best things could not be packed, like the corner and the people next door.
      + There was no box in the world that shape.
      {they} turned a roll of tape around and around, and then let it stop.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: worried, prop: key }
    simple: |
      [group] Some of {hero} had strange new homes.
      [else] {hero}’s new home did not feel like home.
      + Even the key was cold and strange.
    rich: |
      The key to the new home was so shiny that it looked fake.
      [group] Some of {hero} were moving, and part of them was excited.
      [else] {hero} wanted to be excited about the move, and part of {them} did.
      + The other part wanted to hold on to the old doorknob and not let go.
      {they} closed a hand around the key and waited for it to warm up.

echoes:
  - ages: any
    simple: |
      This was as hard for {hero} as moving.
    rich: |
      {hero} missed being somewhere that {they} knew by heart.
  - ages: any
    simple: |
      {hero} had no more ideas to unpack.
    rich: |
      This was turning out to be as tiring for {hero} as the move.
  - ages: any
    simple: |
      {hero} felt muddled, like in the new home.
    rich: |
      New places were hard at the start, and {hero} had had plenty of them lately.
  - ages: any
    simple: |
      {hero} missed the old home more than ever.
    rich: |
      {hero} pictured the old front door and felt a tug behind the ribs.

endings:
  - ages: any
    scene: { room: bedroom, pose: hold, mood: happy, prop: box }
    simple: |
      In the new room, {hero} opened the first box.
      + Out came the smell of home!
      {a thing} from {companion} went on the shelf.
    rich: |
      When the time came, {hero} opened the first box in the new room.
      It smelled just like home, which must have climbed in when no one was looking.
      + The window was in a different place, but it had a good tree in it.
      The first thing on the shelf was {a thing} from {companion}.
  - ages: any
    scene: { room: living_room, pose: walk, mood: happy, prop: key }
    simple: |
      {land} had felt strange at first, too.
      + And then it had a friend in it.
      So {hero} opened the new door and called, “Hello!”
    rich: |
      At the new home, {hero} got to be the {one/ones} to turn the key.
      The door had a squeak, a little higher than the old one.
      + That was one thing {they} knew about the place already.
      {land} had been strange at first too, so {they} went in to learn the rest.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: calm, prop: crayons }
    simple: |
      {hero} drew the old home, with {companion} waving.
      + Now they could both come along.
      {they} hung it in the new room.
    rich: |
      {hero} drew the old home, with everything that could not be packed.
      On paper it folded up small enough to carry anywhere.
      + {they} would go on missing it, and now {they} had somewhere to look.
      {they} added {companion} at one window, and taped it to the new wall.
  - ages: any
    scene: { room: playground, pose: wave, mood: happy }
    simple: |
      New places could have friends, like {companion}.
      + And look, there was a kid on some steps!
      So {hero} waved to the kid next door.
    rich: |
      On the new street, {hero} set out to explore, one corner at a time.
      There was a good wall, a friendly cat, and a kid on some steps.
      + The kid lifted one hand, not quite sure about it.
      {companion} had been a stranger once too, so {they} waved back.
