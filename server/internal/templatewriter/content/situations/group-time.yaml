label: Group time
need: together
keywords: [
  group time, circle time, circle, carpet time, rug time, mat time, on the carpet, on the rug,
  morning meeting, morning circle, class meeting, gathering time, story time, storytime, read aloud,
  large group, small group, whole group, group activity, assembly, show and tell, sit still,
  sitting still, listening, listening ears, not listening, pay attention, paying attention,
  raise your hand, raising hands, calling out, blurting, interrupting, fidgeting, wiggly, join in,
  joining in, teamwork, working together, criss cross, criss cross applesauce, calendar time,
  sit on the rug, quiet signal, eyes on me, inside voices, indoor voices, talking over,
  side conversations, following directions, follow instructions, class rules, classroom rules,
  chatty class, gather everyone, settle the class,
  ]
hints: [
  rug, carpet, listen, attention, focus, loud, noisy, chatty, rowdy, wild, squirmy, antsy, hyper,
  distracted, directions, rules, lesson, gather, cooperate, volume, whole class, wiggles, voices,
  energy,
  ]

openings:
  - ages: any
    scene: { room: classroom, pose: sit, mood: calm, prop: book }
    simple: |
      It was group time, and {hero} had the wiggles.
      + It was so hard to sit and listen!
    rich: |
      It was group time, and {hero} {was} trying hard to listen.
      [young] But the rug had a loose thread, and the window had a bird in it.
      [else] But {their} thoughts kept slipping out the window and down the street.
      + Sitting still took a lot more work than it seemed to.
      A page turned, and the whole room went quiet at once.
  - ages: any
    scene: { room: classroom, pose: wave, mood: frustrated }
    simple: |
      {hero} had so much to say at group time.
      + The words fizzed and fizzed inside.
    rich: |
      It was group time, and {hero} had news that could hardly wait.
      The words were fizzing inside like a bottle that had been shaken.
      + But only one voice could go at a time, and the teacher’s was first.
      {they} pressed {their} lips together and waited in the hush.
  - ages: young
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero} did not want to join the circle.
      + It looked so big today.
    rich: |
      “Come and join the circle,” said the teacher, patting the rug.
      [group] {hero} wanted to, but nobody liked to be the first.
      [else] {hero} wanted to, but a circle has so many eyes in it.
      + What if {their} turn came and there was nothing to say?
      {they} stopped at the edge of the rug and stayed there a moment.
  - ages: older
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      At group time, {hero} hid an idea.
      + What if it was a bad one?
    rich: |
      The chairs were in a circle, with no back row to hide in.
      {hero} had an idea that was either very good or very embarrassing.
      + The only way to find out was to say it in front of everyone.
      “Anyone else?” asked the teacher, and the room went silent.
  - ages: any
    scene: { room: classroom, pose: sit, mood: surprised, prop: drum }
    simple: |
      [group] At group time, {hero} all talked at once.
      [else] Group time was too loud for {hero}.
      + No one could hear a thing.
    rich: |
      Group time had begun, and every voice in the room was going at once.
      {hero} wanted to hear what was planned, but it was lost in the noise.
      + It sounded like a tree full of birds who all had big news.
      The teacher tapped a chime, and the note hung in the air.

echoes:
  - ages: any
    simple: |
      {hero} listened hard, like at group time.
    rich: |
      {hero} went quiet and listened, the way people try to at group time.
  - ages: any
    simple: |
      {hero} wished the group could help.
    rich: |
      {hero} thought of the circle, where one idea could lead to another.
  - ages: any
    simple: |
      This was as hard as waiting to talk.
    rich: |
      This was as hard as holding on to a thought until your turn came.
  - ages: any
    simple: |
      {hero} felt wiggly, just like at group time.
    rich: |
      {hero}’s thoughts would not sit still, any more than they did at group time.

endings:
  - ages: young
    scene: { room: classroom, pose: sit, mood: happy, prop: book }
    simple: |
      {hero} waved to {companion}, and came to the circle.
      + There was just enough room.
      Then {they} sat down, all set to listen.
    rich: |
      [group] {hero} shuffled and scooted until the circle had room for everyone.
      [else] The circle shuffled a little, and there was room for {hero}.
      Listening had worked well with {companion}, so {they} let {their} hands go still.
      + It was surprising how much there was to hear.
      The teacher opened the book, and {they} leaned in for the first word.
  - ages: older
    scene: { room: classroom, pose: sit, mood: determined }
    simple: |
      {hero} pulled in close for group time.
      + {they} listened first, and then came a gap.
      {they} had {feat}, so {they} spoke up.
    rich: |
      {hero} pulled in closer and really listened for a while.
      One person’s half of an idea turned out to fit another person’s half.
      + A gap opened in the talk, just about the right size.
      It was no harder than talking to {companion}, so {they} spoke up.
  - ages: any
    scene: { room: classroom, pose: wave, mood: happy }
    simple: |
      In the circle, {hero} waited for a turn.
      + It was worth the wait!
      “Guess what, {I/we} {feat}!”
    rich: |
      Back in the circle, {hero} waited until it was time to speak.
      Then the teacher nodded and asked if {they} had something to share.
      + It was hard to know where to start, so {they} chose the best bit.
      “{I/We} {feat},” {they} said, and the whole circle leaned in.
  - ages: any
    scene: { room: classroom, pose: sit, mood: happy, prop: drum }
    simple: |
      {hero} made one last {sound}, just like {companion}.
      + It spread all around the rug.
      Then {they} sat down in the circle to listen.
    rich: |
      {hero} sat down for group time and tapped out a quiet beat.
      It was {companion}’s own {sound}, {sound}, {sound}, and it was very catching.
      + Even the teacher had it before long, and was only a little off.
      Around the circle it went, until everyone was keeping time together.
  - ages: any
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      {hero} scooted in, and saved {companion} a spot.
      + Now the circle had no gaps.
      Group time began, and {they} joined right in.
    rich: |
      {hero} had {feat}, so a circle of faces was not so much.
      {they} moved in closer, until there was no gap left.
      + One voice spoke, then the next, like a ball being passed along.
      When a pause came in the talk, {they} {were} ready, and spoke up.
