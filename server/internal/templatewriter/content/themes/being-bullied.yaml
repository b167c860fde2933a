young:
  titles: ["{hero} and the Hat on the Fence", "{hero} Tells It All", "Five Fingers, Five Days"]
  slots: { adult: Mrs. Adeyemi, feeling: fear, trouble: the hat grabbing, thought: It must be my fault, step: tell the whole story }
  recap:
    premise: "Each day, Brock took {hero}’s hat and called {them} names."
    outcome: "{adult} said it was not {hero}’s fault, and made Brock stop."
    role: "{their} teacher"
    slots: { trouble: the bullying }
  problem:
    scene: { room: playground, pose: stand, mood: worried, prop: hat }
    simple: |
      Each day, Brock took {hero}’s hat.
      Brock said mean names, too.
      He did it when the teacher, {adult}, turned away.
      + It was not a game.
    rich: |
      {hero} used to love recess, and used to love {their} red hat.
      But each day now, a boy named Brock took it and hung it on the fence.
      He called {hero} a mean name, too, always the same one.
      + {hero} had said stop, nice and loud, and he had only laughed.
      He did it when their teacher, {adult}, was looking the other way.
      “If you tell, you’re a baby,” he said.
  setback:
    scene: { room: playground, pose: sit, mood: sad, prop: backpack }
    simple: |
      So {hero} hid the hat in {their} bag.
      Brock just took a mitten.
      Hiding things did not make him stop.
      + {hero} had done nothing wrong.
    rich: |
      {hero} thought that if there was no hat, it might all stop.
      So {they} left it in {their} bag and went out with cold ears.
      + {they} stayed by the wall and tried to be as plain as a brick.
      Brock found {them} anyway, and took a mitten instead.
      It had never been about the hat, or about anything {hero} did.
      Brock ran off, and {hero} was left by the wall with one bare hand.
  low_point:
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      {hero}’s tummy hurt, as it did each day.
      “{thought},” {they} thought.
      But that was not true.
      + No one should be treated that way.
    rich: |
      {hero}’s tummy hurt, the way it did each morning now.
      The mean name went around and around in {their} head.
      + It had even started coming home with {them} at night.
      “{thought},” {they} thought.
      That was not true at all, but it is hard to know that by yourself.
      + Across the yard, the mitten hung on the fence, waving a little.
  attempt:
    scene: { room: playground, pose: stand, mood: determined }
    simple: |
      {hero} held up five fingers for {adult}.
      “That’s how many days Brock was mean.”
      “It’s not your fault, and I’ll help,” said {adult}.
      + “This is my job now.”
    rich: |
      It was a lot to say, so {hero} let {their} bare hand help.
      {they} held it up to {adult} and told one day for each finger.
      + The thumb was the hardest, because that was the part about the name.
      She got down low and listened to all five.
      “That is bullying, and it is not your fault,” she said.
      “I’m so glad you told me, because stopping it is my job.”
  resolution:
    scene: { room: playground, pose: cheer, mood: happy, prop: hat }
    simple: |
      {adult} spoke to Brock and kept close watch.
      Brock tried once more, and she stopped him.
      + She checked in each day.
      Soon {hero} wore the hat on the swings.
    rich: |
      {adult} got the mitten down, talked with Brock and called both homes.
      After that, Brock had to spend recess where a grown-up could see him.
      He said the name one more time, so {hero} told again, and she came right away.
      + Every day she asked how recess had been, and she waited for the answer.
      It took a while for {hero}’s tummy to believe that it was over.
      Then one cold day the red hat went out to the swings, and stayed on.
older:
  titles: ["{hero} and the List of Dates", "The Long Way to Math", "{hero} Puts It on Paper"]
  slots: { adult: Mr. Sandoval, feeling: dread, trouble: the bullying, thought: Telling will only make it worse, step: tell a teacher everything }
  recap:
    premise: "For weeks, two kids had mocked and shoved {hero}, who had done nothing wrong."
    outcome: "{adult} took down every date and name {hero} gave, and the school stepped in that day."
    role: "{their} teacher"
    slots: { step: tell the whole story }
  problem:
    scene: { room: classroom, pose: stand, mood: worried, prop: backpack }
    simple: |
      For weeks, two kids had picked on {hero}.
      They mocked {hero}’s voice and shoved {their} books.
      It was always just outside {adult}’s class.
      + “It’s just a joke,” both said.
    rich: |
      It had started last fall, outside {adult}’s math room.
      Cole and Bryn would repeat whatever {hero} said, in a stupid voice.
      Then came the books knocked to the floor, and the posts at night.
      + Each thing was small enough to sound like nothing if you said it aloud.
      “We’re just joking,” both said, but it was always the same person’s turn.
      All {hero} wanted was to get to class like anyone else.
  setback:
    scene: { room: classroom, pose: sit, mood: sad, prop: book }
    simple: |
      {hero} tried a new way to class.
      The two kids just waited there.
      {hero}’s books hit the floor again.
      + None of this was {hero}’s fault.
    rich: |
      {hero} had tried ignoring it, and {they} had tried laughing along.
      {they} had stopped raising {their} hand, so there would be nothing to copy.
      Today {they} took the long way, all around the library.
      + It added four minutes and meant skipping the water fountain.
      Cole and Bryn were waiting at the other door, and {hero}’s binder hit the floor again.
      {hero} got to {their} desk with a shoe print on {their} homework.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} was so tired of being on guard.
      “{thought},” {they} thought.
      + But silence had not made it stop.
    rich: |
      {hero}’s shoulders had been up around {their} ears for weeks.
      It was tiring to keep track of where two people were at all times.
      + Sunday nights had begun to feel like the top of a very high slide.
      “{thought},” {they} thought.
      + That was exactly what Cole and Bryn were counting on.
      {hero} had made {themself} smaller and smaller, and it had not helped at all.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: letter }
    simple: |
      {hero} listed it all for {adult}.
      “This is bullying, and not your fault,” he said.
      “It’s my job to keep you safe.”
      + He read the list twice.
    rich: |
      One thing might sound like nothing, {hero} thought, but a list would not.
      {they} wrote it all on the back of the homework for {adult}.
      “I’m scared they’ll find out I told,” {they} said.
      + {adult} read all fourteen lines, and then looked at the shoe print.
      “This is bullying, and nothing you did caused it,” he said.
      “I have to bring in the principal, but you’ll know each step before we take it.”
  resolution:
    scene: { room: classroom, pose: wave, mood: calm }
    simple: |
      The school stepped in, and {adult} watched the hall.
      It happened once more, and he dealt with it.
      + He checked in each week.
      Weeks later, {hero} spoke up in class again.
    rich: |
      The school called all three homes, and {adult} stood in the hall at each bell.
      It did not stop all at once, and there was one more post.
      {hero} saved it and showed him, and it was dealt with that same day.
      + He checked in every Friday, even after there was nothing new to report.
      By winter, {hero} was taking the short way to math, with a girl from {their} row.
      One day {they} knew the answer to number six, and said it in {their} own voice.
report:
  summaries:
    - "We read a story in which {hero} was picked on again and again. The story is clear that it was not {their} fault, and that an adult took charge of stopping it once {hero} told."
    - "In today’s story, {hero} first tried to avoid being bullied and then told a teacher everything. The teacher believed {them}, acted and kept checking in."
  questions:
    - "How is bullying different from a quarrel or a joke that both people enjoy?"
    - "What made it hard for {hero} to tell in the story?"
    - "Which adults at school would you go to? Who would be next if the first one did not help?"
    - "Are there places at school where kids feel less safe?"
  tips:
    - "If your child describes bullying, stay calm and say “I believe you, it is not your fault, and I will help.” Avoid advising them to ignore it or fight back."
    - "Write down dates, places and words, save any messages, and share them with the school. Ask what the plan is and when you will talk again."
