label: Making friends
need: together
keywords: [
  making friends, make friends, make a friend, new friend, new friends, friendship, no friends,
  has no friends, wants a friend, finding friends, meeting new kids, meeting new people, shy,
  shyness, too shy, timid, slow to warm up, lonely, plays alone, playing alone, sits alone,
  no one to play with, nobody to play with, ask to play, asking to play, join a game, joining play,
  say hello, saying hi, introduce herself, introduce himself, playdate, play date, social skills,
  social anxiety, fitting in, being a good friend, play with other kids, hangs back,
  watches other kids, by herself, by himself, on his own at, on her own at, doesn't know anyone,
  doesn't talk to, afraid to talk, someone to play with, play with others,
  playing with someone else, nobody likes, no one likes, left by himself, wallflower, ask a friend,
  new neighbor kid, buddy bench, lunch by himself, lunch by herself, eats alone, lunch alone,
  recess alone, alone at recess,
  ]
hints: [
  friend, bff, buddy, pal, alone, peers, social, introvert, other kids, classmates, include,
  welcome, belong, kindness, kind, join, play together, awkward, approach, hi, hello,
  ]

openings:
  - ages: any
    scene: { room: playground, pose: stand, mood: worried, prop: ball }
    simple: |
      {hero} wanted to play, but felt too shy to ask.
      + It looked like such a good game.
    rich: |
      {hero} had watched the game so long that {they} knew all the rules.
      It would only take a few words to ask to join.
      + The words were easy ones, and {they} had known them for years.
      {they} stayed by the fence, with all of them stuck behind {their} teeth.
  - ages: any
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero} wanted to make a friend.
      + But how do you start?
    rich: |
      {hero} wanted a new friend and had even picked one out.
      [young] It was the kid with the green boots, who made good animal noises.
      [else] It was the kid by the window, who drew comics in the margins.
      + People talked about making friends, but they never gave the recipe.
      {they} tried out a hello, so softly that not even the air moved.
  - ages: any
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      {hero} had no one to sit with.
      + All the kids seemed to have a pal.
    rich: |
      There was plenty of room on the bench next to {hero}.
      Everyone else seemed to have been handed a friend on some day {they} had missed.
      + {they} had good jokes saved up and no one new to try them on.
      A leaf came down, turned over once, and took the empty spot.
  - ages: any
    scene: { room: classroom, pose: hold, mood: worried, prop: book }
    simple: |
      {hero} almost said hi to a new kid.
      + But {their} cheeks got hot, and the kid went by.
    rich: |
      {hero} had very nearly said hi to someone three times that day.
      Each time, {their} cheeks got warm and the moment went by.
      + What if the other kid just stared, or said nothing back?
      “Next time,” {they} promised the floor, and the floor kept quiet.

echoes:
  - ages: any
    simple: |
      The shy feeling crept back in.
    rich: |
      The shy feeling crept back and told {hero} not to bother trying.
  - ages: any
    simple: |
      This was as hard as a first hello.
    rich: |
      This was as hard as a first hello, and {hero} knew how hard those were.
  - ages: any
    simple: |
      Still, a new friend was counting on {hero}.
    rich: |
      Still, someone who had been a stranger an hour ago was counting on {hero}.
  - ages: any
    simple: |
      {hero} felt shy again, but stayed to help.
    rich: |
      {hero} had done enough watching from the edge for one day.

endings:
  - ages: any
    scene: { room: playground, pose: wave, mood: happy, prop: ball }
    simple: |
      {hero} had made friends with {a companion.kind}!
      + A kid could not be much harder.
      “Can {I/we} play?” {they} asked, and a kid said yes.
    rich: |
      {hero} had already made one friend today, so it could be done.
      {they} thought of {companion}, and asked if there was room in the game.
      + It came out a bit squeaky, but nobody seemed to mind.
      “You’re on our side,” said a kid, and just like that, {they} {were} playing.
  - ages: any
    scene: { room: classroom, pose: sit, mood: happy, prop: crayons }
    simple: |
      {hero} saw a kid who was all alone.
      + Maybe that kid felt shy too.
      “Hi,” {they} said, “want to hear about {companion}?”
    rich: |
      {hero} noticed a kid at the next table, glancing over and glancing away.
      {they} knew that look, having worn it all week.
      + Somebody had to go first, or they would both wait forever.
      It had worked with {companion}, so {they} said hello out loud.
  - ages: any
    scene: { room: playground, pose: sit, mood: happy }
    simple: |
      “{I/We} {feat},” {hero} told a kid.
      + “No way, how?” the kid asked.
      Soon they were chatting like old pals.
    rich: |
      “{I/We} {feat},” said {hero}, a little louder than {they} meant to.
      A kid nearby looked up and asked what that was all about.
      + It was a long story, and the kid said that long ones were best.
      So {they} made room, traded names, and began at the beginning.
  - ages: any
    scene: { room: playground, pose: wave, mood: happy }
    simple: |
      {hero} thought of {companion}, and waved at a kid.
      + A small wave came right back!
      “Come and play,” {they} said, and the kid did.
    rich: |
      {companion} had been a stranger once too, so {hero} tried a small wave.
      For one long second nothing happened, and then a small wave came back.
      + It was not a whole friendship yet, but it was the first inch of one.
      {they} crossed the playground and asked the kid’s name.
