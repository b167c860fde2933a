young:
  titles: ["What the Bell Meant", "A Square for {hero}", "{hero} and the Little Bell"]
  slots: { adult: Mrs. Quintero, feeling: worry, trouble: the new school, thought: I will never learn it all, step: ask someone the way }
  recap:
    premise: "{hero} was at a new school, where nothing was the same."
    outcome: "{hero} asked a girl the way to lunch, and the girl came along."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: stand, mood: worried, prop: backpack }
    simple: |
      It was {hero}’s first day at a new school.
      The teacher, {adult}, rang a bell.
      All the kids knew what that meant.
      + {hero} did not.
    rich: |
      At {hero}’s old school, {they} had known where everything went.
      At the new school, even the soap smelled wrong.
      + The class fish was a turtle, and the bathroom was somewhere secret.
      “We’re so glad you’re here,” said the new teacher, {adult}.
      Then she rang a little bell, and all the children jumped up.
      They all knew what the bell meant, and {hero} did not.
  setback:
    scene: { room: classroom, pose: hold, mood: sad, prop: backpack }
    simple: |
      At the old school, a bell meant home time.
      So {hero} put on {their} coat and bag.
      The rest sat down to sing.
      + They all turned to look.
    rich: |
      {hero} did not want to ask, so {they} made a guess.
      At the old school, a bell meant that it was time to go outside.
      {they} put on {their} coat, zipped it to the top and waited at the door.
      + It was the fastest {they} had ever done that zipper.
      When {they} turned around, the whole class was sitting on the rug.
      The class began a song that {hero} had never heard.
  low_point:
    scene: { room: classroom, pose: stand, mood: sad }
    simple: |
      {hero} felt hot and small in that coat.
      “{thought},” {they} thought.
      + {they} missed {their} old rug.
    rich: |
      It was hot inside the coat, and {hero}’s chin began to wobble.
      {they} missed {their} old rug, and {their} old spot on the letter G.
      + Somebody else was probably sitting on it right now.
      “{thought},” {they} thought.
      + The song had hand motions, and there seemed to be hundreds of them.
      {they} pulled {their} hands up into {their} sleeves.
  attempt:
    scene: { room: classroom, pose: wave, mood: determined }
    simple: |
      {hero} picked a boy with a kind face.
      “I’m new, so where do I go?”
      “By me!” said the boy.
      + His name was Idris.
    rich: |
      If all these children knew what to do, {hero} thought, then any one would do.
      {they} picked a boy at the edge, who had his shirt on inside out.
      “I’m new, so can you show me where I go?” {they} whispered.
      “You go on a square, and this one’s empty,” said the boy.
      + His name was Idris, and he had been new himself, way back in the fall.
      {adult} winked and started the song over, nice and slow.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: bell }
    simple: |
      {hero} still missed the old school.
      But {adult} drew a map of the day.
      + {hero} learned one new thing at a time.
      On Friday, {hero} got to ring the bell.
    rich: |
      {adult} drew {hero} a strip of pictures that showed what came next.
      {they} still missed the old school, most of all at lunch.
      But {they} learned the bathroom on Monday and the turtle’s name on Tuesday.
      + On Wednesday {they} taught Idris the old school’s song, which had a burp in it.
      On Friday, {adult} held out the little bell.
      {hero} rang it, and was the first one on the rug.
older:
  titles: ["{hero} and Room 114B", "The Map That Lied", "{hero} Starts in March"]
  slots: { adult: Mr. Tuala, feeling: loneliness, trouble: the new school, thought: I’m nobody here, step: admit to being lost }
  recap:
    premise: "{hero} had changed schools midyear, and still got lost and ate alone."
    outcome: "{hero} told a boy, “I’m new and I’m lost,” and the boy led the way."
    role: "{their} teacher"
    slots: { step: ask one person the way }
  problem:
    scene: { room: classroom, pose: hold, mood: worried, prop: map }
    simple: |
      {hero} started a new school in the middle of the year.
      {they} hoped not to look new.
      “Need help?” asked a teacher, {adult}.
      + “I’m good,” said {hero}.
    rich: |
      {hero} started at a new school in March, when all the seats were taken.
      At the old one, {they} had had a table, a nickname and a shortcut.
      Here {they} had a map that had been copied so often it looked like a stain.
      + The goal for the day was simply not to look new.
      “Finding everything?” asked {adult}, a teacher on hall duty.
      “Yep,” said {hero}, who had passed him three times.
  setback:
    scene: { room: classroom, pose: sit, mood: surprised, prop: map }
    simple: |
      {hero} picked a room and sat down.
      It was French, and {they} did not take French.
      {they} slid back out to the hall.
      + Thirty heads watched {them} go.
    rich: |
      Rather than ask, {hero} picked a likely door and took a seat.
      It was six minutes before {they} accepted that this was not math.
      The main clue was that it was all in French.
      + {they} had even nodded along for a while.
      {they} packed up in front of thirty strangers and went back out.
      The hall was empty now, except for {adult} at the far end.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s eyes stung, and {their} bag felt like bricks.
      “{thought},” {they} thought.
      + {their} old friends would have laughed with {them}.
    rich: |
      {hero}’s eyes stung, and {their} bag seemed to have doubled in weight.
      At the old school, this would have been a great story by lunch.
      + {they} knew just who would have laughed so hard that she got the hiccups.
      Here, there was no one to tell it to.
      “{thought},” {they} thought.
      + {they} had been awake for five hours and said about nine words.
  attempt:
    scene: { room: classroom, pose: wave, mood: determined, prop: map }
    simple: |
      {hero} gave up on looking cool.
      “I’m new, I’m lost, and I just took French.”
      {adult} grinned and led the way.
      + The room was not on the map.
    rich: |
      It came to {hero} that being new was a good excuse, and it would not last.
      {they} might as well get some use out of it.
      “I’m lost, and I just took six minutes of French,” {they} told {adult}.
      “Room 114B is behind the stage, and no one has ever found it alone,” said {adult}.
      + He took {hero} there himself, and marked the good water fountain on the way.
      At the door he asked a girl named Joss to get {hero} to lunch.
  resolution:
    scene: { room: classroom, pose: wave, mood: happy }
    simple: |
      It took weeks, and {hero} still missed the old school.
      But {they} told the French story at lunch.
      + It got a real laugh.
      Next day, a kid called out, “Bonjour!”
    rich: |
      {hero} told the French story at lunch, and two people laughed.
      It did not make them old friends, and that night {they} missed the real ones.
      + For weeks, the place felt like a pair of borrowed shoes.
      But one morning {they} got to math without thinking about how.
      The map had been at the bottom of {their} bag for days.
      “Bonjour,” said Joss, and she moved her coat off {hero}’s chair.
report:
  summaries:
    - "We read a story in which {hero} started at a new school and tried to get by on guessing. Saying “I’m new” and asking for help worked better."
    - "In today’s story, {hero} missed an old school while learning a new one. It took time, and it began with one question and one friendly person."
  questions:
    - "Why did {hero} not want to ask for help at first in the story?"
    - "What do you miss about a place where you used to be?"
    - "Which part of the school day is the most confusing for someone new?"
    - "Who at school would be easy to ask?"
  tips:
    - "After a move, ask for one thing that was figured out each day rather than whether the day was good. Settling in often takes a couple of months."
    - "Let {hero} miss an old place without hearing that the new one is better. Keep in touch with one old friend while trying one new activity."
