young:
  titles: ["{hero} and the Empty Star", "{hero} the Finder", "What Can {hero} Do?"]
  slots: { adult: Mr. Ibarra, feeling: sadness, trouble: the empty star, thought: I am not good at anything, step: think back over the day }
  recap:
    premise: "Each kid drew a talent on a star, but {hero}’s was blank."
    outcome: "{hero} thought back, and saw {they} {were} good at finding lost things."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: star }
    simple: |
      “Draw what you’re good at,” said the teacher, {adult}.
      Each child got a paper star.
      {hero} found a lost cap, but no ideas.
      + {their} star stayed blank.
    rich: |
      “Draw something you’re good at,” said the teacher, {adult}, handing out paper stars.
      Lulu could whistle, and Tobin could count to a hundred.
      + A girl at the next table could turn her eyelids inside out.
      {hero} found Lulu’s marker cap for her, and then Tobin’s glasses.
      After that, {they} sat and looked at {their} star.
      + It had five points and nothing in the middle.
      {they} could not think of one thing.
  setback:
    scene: { room: classroom, pose: sit, mood: sad, prop: star }
    simple: |
      {hero} tried to whistle like {their} friend Lulu.
      All that came out was spit.
      Now {their} star was blank and wet.
      + The rest were going up on the wall.
    rich: |
      {hero} decided to get good at something right away.
      {they} tried counting like Tobin, but fell off at twenty-nine.
      {they} tried to whistle like Lulu, and blew as hard as {they} could.
      + It made no sound, but it did make a light rain.
      Now the star was empty and also a bit wet.
      + One after another, the finished stars were going up on the wall.
      {hero} turned it over and put an elbow on it.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} felt as flat as the star.
      “{thought},” {they} thought.
      + {their} lips were tired, too.
    rich: |
      {hero} felt as flat and plain as the paper.
      There was a hollow place in {their} tummy, like the hole in a doughnut.
      + Maybe there had been a day when talents were passed out, and {they} had been home with a cold.
      “{thought},” {they} thought.
      + The wall was getting very starry.
      There was just one gap left, down near the light switch.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: crayons }
    simple: |
      {hero} thought back over the day.
      {they} had found a cap, a boot and a book.
      “Does finding things count?” {they} asked.
      + “It sure does,” said {adult}.
    rich: |
      {hero} went back over the day, the way {they} did when a thing was lost.
      {they} had found the marker cap, and the glasses, and before that a mitten.
      In fact, when things went missing, people always called {their} name.
      + It was so easy that {they} had thought everyone could do it.
      “Does finding count, even if it doesn’t make a noise?” {they} asked.
      + {adult} said that some of the best ones were quiet.
      {hero} drew two big eyes and a mitten.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: star }
    simple: |
      {hero} still could not whistle.
      {adult} went to hang the star, but had no tape.
      + He looked high and low.
      “It’s on your elbow,” said {hero}.
    rich: |
      {hero} still could not whistle, and still wished that {they} could.
      But the star had dried, and it looked pretty good.
      {adult} carried it to the wall and then stopped.
      + He patted his pockets, lifted some papers and turned in a full circle.
      “Now where did I put the tape?” he said, and the whole class looked at {hero}.
      + {they} let them wait for just a moment.
      “You’re wearing it on your wrist,” said {hero}.
older:
  titles: ["{hero} and the Blank Line", "What’s {hero}’s Thing?", "{hero} Checks the Evidence"]
  slots: { adult: Ms. Thibodeaux, feeling: doubt, trouble: the yearbook form, thought: I’m just average at everything, step: look for real clues }
  recap:
    premise: "The yearbook form asked what {hero} was known for, and {they} had no answer."
    outcome: "{hero} listed what people came to {them} for, and there were five things."
    role: "{their} teacher"
    slots: { step: look for real strengths }
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: letter }
    simple: |
      The yearbook form had a line marked “Known for.”
      “I need it today,” said {hero}’s teacher, {adult}.
      All {their} friends had a thing.
      + One had drums, and one had chess.
    rich: |
      The yearbook form had one line left, and it said, “Known for.”
      “A few words will do,” said {hero}’s homeroom teacher, {adult}.
      {their} friends Anjali and Corwin put swimming and drums, without stopping to think.
      + Both of them seemed to have been issued a thing at birth.
      {hero} had tried the flute, chess and half a season of soccer.
      + {they} had been perfectly okay at all three.
      The line was two inches long, and it looked like a mile.
  setback:
    scene: { room: classroom, pose: sit, mood: sad, prop: letter }
    simple: |
      {hero} wrote “Nothing” as a joke.
      {their} friend Corwin laughed a bit too hard.
      It stopped feeling like a joke.
      + And it was in pen.
    rich: |
      {hero} went for a laugh and wrote, “Being present.”
      {they} showed it to Corwin, hoping he would say that it was not true.
      “Ha, that’s perfect,” said Corwin, and he passed it to Anjali.
      + He meant that it was funny, but that was not how it landed.
      The form came back with a thumbprint on it.
      + It would be printed under {their} face, in a book that people kept for fifty years.
      {hero} had written it in pen.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s smile felt stuck on.
      “{thought},” {they} thought.
      + No one gave out cups for that.
    rich: |
      {hero}’s smile stayed on, but it had started to ache.
      Something in {their} chest sank slowly, like a raft with a leak.
      + Through the door {they} could see the trophy case, full of other people.
      “{thought},” {they} thought.
      + If life were a movie, {they} would be listed as Second Kid in Hallway.
      {they} folded the form so the line did not show.
  attempt:
    scene: { room: classroom, pose: think, mood: determined, prop: book }
    simple: |
      {hero} thought of what friends came to {them} for.
      It was always, “Can you explain this?”
      It came up again and again.
      + {they} had never thought of it as a skill.
    rich: |
      {hero} tried a new question: what did people come to {them} for?
      {they} flipped through {their} notebook, and the edges were full of clues.
      There was the pizza {they} had drawn to get Corwin through fractions.
      + There was the Civil War as a family argument, made for Anjali on the bus.
      Week after week, someone said, “Wait, can you explain it?”
      + It had never felt like a talent, because it had never felt hard.
      {they} asked {adult} for a fresh form.
  resolution:
    scene: { room: classroom, pose: hold, mood: happy, prop: letter }
    simple: |
      {hero} wrote, “Making things make sense.”
      There was still no prize for it.
      + “That’s my whole job,” said {adult}.
      Then Corwin leaned over with his math.
    rich: |
      On the new form, {hero} wrote, “Making things make sense.”
      There would never be a pep rally for it, and that was still a pity.
      “It took me years of college to learn that,” said {adult}.
      + She added that the sixth grade could use a tutor, if {hero} ever felt like it.
      Corwin read the line and said, “Well, yeah,” as if it were old news.
      + Then he frowned at his own form and turned it over.
      “Wait, can you explain this part on the back?” he asked.
report:
  summaries:
    - "We read a story in which everyone else seemed to have a talent and {hero} could not think of one. By looking at what people ask {them} for, {hero} found a quiet strength."
    - "In today’s story, {hero} felt stuck over {trouble}. The answer was something that came so naturally that {hero} had never counted it."
  questions:
    - "In the story, why was the hero’s strength so hard to notice?"
    - "What do people ask you to help with?"
    - "What is something you are good at that nobody gives a prize for?"
    - "What do you like doing, whether or not you are good at it yet?"
  tips:
    - "Name a strength at the moment you see it, with the evidence: “You noticed that she was left out. You notice people.”"
    - "Give {hero} a real job at home that depends on one of those strengths, and say how it helped."
