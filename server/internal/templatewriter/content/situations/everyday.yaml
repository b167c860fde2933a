label: Just for fun
need: celebrate
hints: [
  just for fun, for fun, fun, adventure, anything goes, surprise me, surprise us, silly story,
  funny story, happy story, any story, everyday, ordinary day, normal day, good day, great day,
  rainy day, lazy day, day off, weekend, saturday, sunday, bored, boring, nothing to do, playtime,
  free time, pretend, make believe, imagination, quest, treasure hunt, just because, no reason,
  ]

openings:
  - ages: any
    scene: { room: living_room, pose: think, mood: calm }
    simple: |
      {hero} had nothing at all to do.
      + The day was as plain as toast.
    rich: |
      It was the kind of day when nothing happens, and then it happens again.
      [young] {hero} had played every game twice, and one of them upside down.
      [else] {hero} had been bored for so long that it felt like a hobby.
      + Even the clock seemed to be thinking about giving up.
      “I wish something would happen,” {they} said to the quiet room.
  - ages: any
    scene: { room: living_room, pose: sit, mood: calm, prop: umbrella }
    simple: |
      Rain tapped the glass, and {hero} wanted some fun.
      + Drip, drop, drip went the long gray day.
    rich: |
      It had rained all day, and {hero} badly wanted something to do.
      {they} picked two drops on the window and made them race.
      + The fat one took an early lead, but the thin one knew a shortcut.
      Just before the finish, both drops stopped, and so did the rain.
  - ages: any
    scene: { room: living_room, pose: hold, mood: happy, prop: crayons }
    simple: |
      {hero} wished to go somewhere new.
      + {they} even drew a map, with one big X.
    rich: |
      {hero} had spent all afternoon drawing a map of nowhere at all.
      It had a twisting path, a few smudges, and one large X.
      + The only trouble with a made-up place was that nobody could visit.
      {they} set it down and looked at it, wishing for a real adventure.
  - ages: young
    scene: { room: living_room, pose: sit, mood: happy, prop: box }
    simple: |
      {hero} sat in a big box, waiting for fun.
      + It could be a boat, or a cave, or a den.
    rich: |
      {hero} had a free hour, an empty box, and no plan at all.
      It could be a boat or a cave, but it had been those yesterday.
      + Good ideas were shy, and they never came when they were called.
      So {they} sat beside the box and waited without a sound.
  - ages: older
    scene: { room: living_room, pose: sit, mood: calm }
    simple: |
      {hero} had a free day and no plans.
      + Every game felt old, and every show did too.
    rich: |
      {hero} finally had some free time, and it was going to waste.
      Every game was too much trouble, and every show was one {they} had seen.
      + {they} had checked the fridge three times, in case there was news.
      {they} hung upside down off the couch and dared the day to get interesting.

echoes:
  - ages: any
    simple: |
      {hero} had wanted fun, but this was hard.
    rich: |
      {hero} had wanted something to do, and this was certainly something.
  - ages: any
    simple: |
      {hero} had not planned on this part.
    rich: |
      When {hero} wished for some fun, {they} had not pictured this part.
  - ages: any
    simple: |
      Still, {hero} did not want to quit.
    rich: |
      Still, {hero} would not have traded this for a plain old day.
  - ages: any
    simple: |
      No game of {hero}’s had been this tricky.
    rich: |
      None of the games {hero} knew had ever been as tricky as this.

endings:
  - ages: any
    scene: { room: living_room, pose: hold, mood: happy, prop: crayons }
    simple: |
      {hero} drew it all on one big page.
      + It took every color in the box.
      {companion} only just fit!
    rich: |
      {hero} found the biggest sheet of paper in the whole place.
      {they} drew everything, even the part where it all went wrong.
      + That turned out to be the best part of the picture.
      {companion} went in last, and only just fit on the page.
  - ages: young
    scene: { room: living_room, pose: cheer, mood: happy, prop: blanket }
    simple: |
      {hero} built {land} out of pillows.
      + It had a blanket for a sky.
      The best pillow was saved for {companion}.
    rich: |
      The room looked the same, but now {hero} saw what it could be.
      Two chairs and a blanket soon became a very fine hideout.
      + It had a roof, a door, and room for one {companion.kind}.
      The password was “{land},” and in {they} went.
  - ages: older
    scene: { room: living_room, pose: hold, mood: happy, prop: book }
    simple: |
      {hero} found a notebook with nothing in it.
      + A day like this should not get lost.
      {they} wrote, “Today {I/we} {feat}.”
    rich: |
      Nobody was ever going to believe it, so {hero} decided to call it fiction.
      {they} dug out a notebook that had always seemed too nice to use.
      + The names would have to be changed, and possibly the snacks.
      On the first page {they} wrote, “Today {I/we} {feat},” and kept going.
  - ages: any
    scene: { room: kitchen, pose: sit, mood: happy, prop: apple }
    simple: |
      “Did you do much?” a grown-up asked {hero}.
      + Oh, where to start?
      “Not much, {I/we} just {feat}.”
    rich: |
      A grown-up came in with apple slices and asked if anything had happened.
      “{I/We} {feat},” said {hero}, trying hard not to laugh.
      + The grown-up said that sounded like the end of a long story.
      So {they} pulled out a chair and told it from the very start.
  - ages: any
    scene: { room: playground, pose: cheer, mood: happy }
    simple: |
      Now {hero} had a brand-new game to play.
      + There was still time for it, too.
      A sock got to be {companion}.
    rich: |
      There was still some day left, and {hero} knew just how to spend it.
      {they} made up a new game, with three rules and room for everyone.
      + The third rule was that the first two could always be changed.
      It was called {land}, and the first round began right away.
