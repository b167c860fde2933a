ages: any
pages:
  before:
    scene: { room: kitchen, pose: sit, mood: calm, prop: crayons }
    simple: |
      {hero} drew in a notebook each day.
      [interest] Most pages were about {interest}.
      [else] Most pages were full of maps.
      One page had just a stray line.
      + {they} did not know what it was yet.
    rich: |
      {hero} had a notebook with a bent green cover, and drew in it most days.
      [interest] Nearly all of the pages had something to do with {interest}.
      [else] Nearly all of the pages were maps of made-up places.
      + The best ones were shown to Mrs. Bell next door, who always put on her glasses.
      But on one page the pen had slipped and left a long, crooked line.
      + It was ink, so there was no rubbing it out.
      {hero} frowned at it, shut the book and left it for some other day.
  talk:
    scene: { pose: sit, mood: sad }
    simple: |
      {adult} came and sat near {hero}.
      “I feel all scribbly,” {hero} said.
      “Take your time, I’m here,” said {adult}.
      + It helped to be seen.
    rich: |
      {adult} noticed, and came over without making a fuss.
      “If I could see inside your head, what would it look like?”
      {hero} thought of the notebook and said, “One big scribble.”
      + It was as much as {they} could explain just then.
      + {adult} nodded, as though that were a perfectly clear answer.
      “That sounds hard, so take your time, and I’ll stay close by.”
  after:
    scene: { room: living_room, pose: hold, mood: calm, prop: book }
    simple: |
      Later, {hero} drew the whole thing.
      {they} showed it to Mrs. Bell next door.
      + It took four boxes.
      “That took heart,” she said.
    rich: |
      Later, {hero} drew the whole thing in the notebook, in four boxes.
      The {feeling} came out as a gray cloud with elbows.
      + It filled the second box completely and leaned into the third.
      {they} showed the page to Mrs. Bell from next door and talked about {trouble}.
      + Mrs. Bell studied every box for a long time before she spoke.
      “I like that you’re still there in the last box,” she said.
  close:
    scene: { room: kitchen, pose: sit, mood: happy, prop: crayons }
    simple: |
      One day, {hero} found that stray line.
      Now it looked like a path.
      [interest] At its end, {they} drew a sign about {interest}.
      [else] {they} drew it leading home.
      + Then {they} turned the page.
    rich: |
      One day the notebook fell open at the page with the crooked line.
      {hero} turned it sideways and looked for a while.
      From there it was a path, the kind that bends to get past something.
      + {they} added some stones, a bridge and a steep part in the middle.
      [interest] At the far end, {they} saved the best spot for {interest}.
      [else] At the far end, {they} drew a house with its lights on.
      + The ink had not changed a bit, and {they} did not try to hide it.
      Then {they} drew one small person, already past the bend.
