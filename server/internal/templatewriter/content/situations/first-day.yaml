label: First day
need: courage
keywords: [
  first day, first day of school, first week, starting school, start school, starts school,
  new school, changing schools, back to school, school starts, starting kindergarten, kindergarten,
  starting preschool, preschool, pre-k, starting daycare, new daycare, first grade, middle school,
  starting middle school, high school, new class, new classroom, new teacher, new grade,
  new year at school, moving up, new kid, new student, first day of camp, summer camp, orientation,
  first day jitters, first day nerves, school bus, about kindergarten, about preschool, 1st grade,
  1st day, second grade, 2nd grade, sixth grade, 6th grade, starts nursery, switching schools,
  different school, new center, starts daycare, kinder, prek, tk, 3rd grade, third grade, 4th grade,
  fourth grade, 5th grade, fifth grade, 7th grade, 8th grade, junior high, school year,
  meet the teacher, big school, big kid school, day camp, new program, next classroom,
  ]
hints: [
  school, teacher, camp, grade, classroom, locker, september, august, transfer, substitute, enroll,
  montessori, elementary,
  ]

openings:
  - ages: any
    scene: { room: classroom, pose: hold, mood: worried, prop: backpack }
    simple: |
      It was {hero}’s first day, somewhere new.
      + Even {their} shoes felt new and stiff.
    rich: |
      It was the first day, and {hero} had made it as far as the door.
      Behind it was a room full of names that {they} did not know.
      + A laugh came through the wall, and {they} wondered what the joke was.
      {they} looked at the handle and did not touch it just yet.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: worried, prop: backpack }
    simple: |
      What would {hero}’s first day be like?
      + {they} had packed for it three times.
    rich: |
      {hero} had packed for the first day, unpacked, and packed again.
      [young] What if the teacher was loud, or the bathroom was hard to find?
      [else] What if {they} went to the wrong room, or had nowhere to sit at lunch?
      + There was no pocket in any bag big enough for all the questions.
      {they} sat on the edge of the bed in the early quiet.
  - ages: any
    scene: { room: playground, pose: stand, mood: worried, prop: backpack }
    simple: |
      On {hero}’s first day, the new place looked huge.
      + It had too many doors to count.
    rich: |
      The new place looked much bigger on the first day than it had before.
      Everyone but {hero} seemed to know exactly where to go.
      + {they} wished it could be the tenth day, with the hard part over.
      {they} waited by the gate while the crowd thinned out and went quiet.
  - ages: any
    scene: { room: kitchen, pose: sit, mood: worried }
    simple: |
      {hero} had first-day flutters.
      + They left no room for food.
    rich: |
      On the morning of the first day, {hero} had no room for breakfast.
      The space was all taken up by flutters, some glad and some not.
      + Grown-ups kept saying it would be great, but they were not the ones going.
      {they} watched the butter melt slowly into the toast.

echoes:
  - ages: any
    simple: |
      It was all so new, like a first day.
    rich: |
      Nothing here worked the way {hero} {was} used to, just like on a first day.
  - ages: any
    simple: |
      The first-day flutters came back.
    rich: |
      The first-day flutters woke up again and did a slow loop.
  - ages: any
    simple: |
      Like a first day, this was hard at the start.
    rich: |
      {hero} reminded {themself} that first days always start out muddled.
  - ages: any
    simple: |
      Next to this, a first day seemed easy.
    rich: |
      {hero} thought of the new room, with its door still waiting to be opened.

endings:
  - ages: any
    scene: { room: classroom, pose: wave, mood: happy, prop: backpack }
    simple: |
      {land} had been new to {hero}, too.
      + And look how well that went!
      {they} opened the new door and went in.
    rich: |
      When the time came, {hero} faced the new door and took a breath.
      {land} had been full of new faces too, and one of them was {companion}’s.
      + It had only stayed strange for the first five minutes.
      {they} turned the handle and went in to see who was there.
  - ages: any
    scene: { room: classroom, pose: sit, mood: happy }
    simple: |
      In the new room, {hero} found {their} own {name/names}.
      + Someone had saved {them} a place!
      Wait until {companion} heard about this!
    rich: |
      In the new room, {hero} spotted {their} own {name/names} written out neatly.
      Someone had been getting ready for {them} all this time.
      + The flutters did not leave, but they folded their wings.
      {they} wished {companion} could see it, and settled in for the first day.
  - ages: any
    scene: { room: classroom, pose: wave, mood: happy }
    simple: |
      At the new door, a kid looked shy.
      + Helping {companion} had been good practice.
      “Let’s go in together,” said {hero}.
    rich: |
      Outside the new room, another kid was staring hard at the floor.
      It had not crossed {hero}’s {mind/minds} that it was everyone’s first day.
      + There must have been enough flutters in that hall to lift the roof.
      “{I/We} {feat} today, so stick close,” {they} offered, and they all went in.
  - ages: any
    scene: { room: classroom, pose: stand, mood: determined, prop: backpack }
    simple: |
      The new teacher asked about {hero}.
      + The teacher had a warm smile.
      “{I/We} {feat},” {they} said, and went in.
    rich: |
      {hero} went to the new room the way {they} had gone to {land}, all at once.
      The teacher turned out to have a crooked name tag and a kind face.
      + It was hard to be very afraid of someone with a crooked name tag.
      {they} said hello, nice and clear, and the first day began.
