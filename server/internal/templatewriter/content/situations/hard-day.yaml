label: Hard day
need: comfort
keywords: [
  hard day, bad day, rough day, tough day, long day, terrible day, awful day, horrible day,
  worst day, off day, hard afternoon, rough afternoon, tough afternoon, bad afternoon, hard morning,
  rough morning, hard week, rough week, everything went wrong, nothing went right, got in trouble,
  bad grade, sad, feeling down, feeling blue, upset, in tears, crying, grumpy, cranky, bad mood,
  disappointed, let down, overwhelmed, stressed, worn out, exhausted, cheer up, needs a hug,
  comfort, tired and cranky, grandma is sick, grandpa is sick, mom is sick, dad is sick,
  lost her teddy, lost his teddy, lost toy, broken toy, terrible afternoon, horrible afternoon,
  awful afternoon, terrible morning, failed, failed a test, feels awful, didn't make the team,
  not picked, crummy day, lousy day, yucky day, sad day, rotten day, crappy day, one of those days,
  down in the dumps, crushed, bummed, heartbroken, devastated, cheering up, pick me up story,
  crankiness, got cut, didn't get the part, low mood, detention, principal's office,
  ]
hints: [
  stunk, sucked, awful, terrible, horrible, worst, unhappy, gloomy, glum, down, blue, tears, cry,
  teary, weepy, drained, discouraged, defeated, canceled, cancelled, ruined, lost, tough, mope,
  grouchy, disappointment, reassurance,
  ]

openings:
  - ages: any
    scene: { room: living_room, pose: sit, mood: sad }
    simple: |
      {hero} had had a hard, hard day.
      + One thing went wrong, and then it brought friends.
    rich: |
      It had been the kind of day when one wrong thing brings all its friends.
      By the afternoon, {hero} had stopped counting them.
      + None was very big alone, but together they weighed a ton.
      {they} sank down in a heap and let the room be quiet.
  - ages: any
    scene: { room: living_room, pose: sit, mood: sad, prop: blanket }
    simple: |
      {hero}’s day had been too hard to talk about.
      + The words were all stuck.
    rich: |
      “How was your day?” asked a grown-up, and {hero} only shrugged.
      It had been too hard to explain, and trying might bring tears.
      + The grown-up said that there was no hurry and stayed nearby.
      {they} pulled a blanket over {their} {head/heads} and sat in the soft dark.
  - ages: any
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      Nothing had gone right for {hero} all day.
      + It felt like a wet sock that would not dry.
    rich: |
      Nothing had gone right for {hero} since first thing that morning.
      [young] Things had spilled, things had torn, and things had not been fair.
      [else] {they} had said the wrong thing and lost the right one.
      + The whole day felt like a wet sock that could not be taken off.
      {they} stared out at a cloud that looked the way {they} felt.
  - ages: any
    scene: { room: living_room, pose: sit, mood: frustrated, prop: backpack }
    simple: |
      {hero} wanted to start the day over.
      + This one had come out all wrong.
    rich: |
      {hero} wished there were a counter where you could return a day.
      This one had been faulty from the start, and {they} wanted a new one.
      + {they} had tried so hard, too, which was the part that stung.
      {they} shut {their} eyes and let out a long, tired breath.

echoes:
  - ages: any
    simple: |
      Oh no, not one more wrong thing!
    rich: |
      Of course it had gone wrong, thought {hero}, on a day like this one.
  - ages: any
    simple: |
      {hero}’s hard day was not getting easier.
    rich: |
      The whole hard day came back and sat on {hero}’s shoulders.
  - ages: any
    simple: |
      Still, {hero}’s day was not over yet.
    rich: |
      It had been a rotten day so far, but it was not over yet.
  - ages: any
    simple: |
      {hero} blinked back a tired tear.
    rich: |
      {hero} had been holding it together all day and almost let go.

endings:
  - ages: any
    scene: { room: living_room, pose: sit, mood: calm, prop: blanket }
    simple: |
      {hero} told a grown-up all the hard parts.
      + The grown-up listened to every one.
      “But then {I/we} {feat},” {they} said.
    rich: |
      {hero} found a grown-up and told the whole day, bad parts first.
      The grown-up did not try to fix it and just moved over to make room.
      + Out loud, it all took up much less space.
      {they} saved {companion} for the end, and leaned on a good, warm shoulder.
  - ages: any
    scene: { room: kitchen, pose: sit, mood: happy, prop: cookie }
    simple: |
      {companion}’s bad day had turned out fine.
      + Maybe this one could, too.
      {hero} started over, with a snack and a hug.
    rich: |
      {companion}’s day had turned around, so {hero} splashed {their} {face/faces} and took another look.
      There was still a piece of the day left, and nothing had spoiled it.
      + It was not a large piece, but it would do.
      {they} spent it on a snack, some company, and one real laugh.
  - ages: young
    scene: { room: living_room, pose: hold, mood: calm, prop: crayons }
    simple: |
      {hero} drew the bad day as a gray cloud.
      + It was smaller than {they} had thought.
      Then {they} drew {companion} on top, waving.
    rich: |
      {hero} took a pencil and scribbled the day as one big gray cloud.
      To be fair, {they} added a bright edge for the adventure.
      + The edge came out wider than {they} had planned.
      {they} drew {companion} peeking over the top, and turned to a fresh, clean page.
  - ages: older
    scene: { room: bedroom, pose: sit, mood: calm }
    simple: |
      {hero} put on a good song and lay back.
      + One bad day was just one day.
      It was also the day {they} {feat}.
    rich: |
      {hero} put on a song that had never let {them} down and lay back.
      By the second verse, the day had started to sound like something from last week.
      + One or two parts of it might even be funny by Friday.
      {they} had {feat} in the middle of it, and {they} went to tell someone.
  - ages: any
    scene: { room: living_room, pose: breathe, mood: calm }
    simple: |
      {hero}’s hard day had one good part now.
      + It was a big part, too.
      {they} had {feat}, and {they} smiled.
    rich: |
      The hard day had still happened, but it had shrunk while {hero} {was} away.
      Now it was a pebble that could be shaken from a shoe.
      + In fact, it was getting hard to find.
      It was also the day {they} had {feat}, and that brought a real smile.
