young:
  titles: ["{hero} and the Empty Cup", "The Bean That Didn’t", "{hero} Plants Again"]
  slots: { adult: Ms. Greenberg, feeling: disappointment, trouble: the bean, thought: I am bad at growing things, step: find out what went wrong }
  recap:
    premise: "All the class’s beans came up, except for {hero}’s."
    outcome: "{hero} found the bean had been too wet, and planted a new one."
    role: "{their} teacher"
    slots: { trouble: the bean that didn’t grow }
  problem:
    scene: { room: classroom, pose: hold, mood: sad }
    simple: |
      {hero}’s class had planted beans in cups.
      “Let’s look!” said {their} teacher, {adult}.
      All the beans had come up but {hero}’s.
      + It was just mud.
    rich: |
      Everyone in {hero}’s class had planted a bean in a paper cup.
      {hero} had named {theirs} Big Jim and watered him five times a day.
      + No bean in the room had been given so much attention.
      “Let’s see how they’re doing,” said {their} teacher, {adult}.
      Nineteen cups had a little green loop poking out.
      {hero}’s cup had mud.
  setback:
    scene: { room: classroom, pose: stand, mood: frustrated }
    simple: |
      {hero} stuck a green crayon in the mud.
      It fooled no one.
      “I quit beans,” {they} said.
      + {they} pushed the cup away.
    rich: |
      {hero} stuck a green crayon in the mud and hoped no one would look closely.
      “That’s a crayon,” said a girl named Zuri, right away.
      “Well, beans are dumb, and I quit,” said {hero}.
      {they} shoved the cup behind the tissue box.
      + It made a sad, sloshy sound as it went.
      The rest of the class got rulers and began to measure.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero} drooped all over.
      “{thought},” {they} thought.
      + And {they} had tried so hard.
    rich: |
      {hero} drooped from the top of {their} head on down.
      It would not have been so bad if {they} had not tried.
      But {they} had tried the hardest of anyone, and had even sung to him.
      + {they} had been planning to climb him, later on.
      “{thought},” {they} thought.
      + On the bean chart, there was nothing to write next to {their} name.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined }
    simple: |
      {hero} dug up the bean to see why.
      It was mush, from too much water!
      “May I have a new one?” {they} asked.
      + This one would get just a sip.
    rich: |
      {hero} began to wonder what Big Jim had been doing down there.
      {they} dug Big Jim up with a spoon, and found him as soft as oatmeal.
      Then {they} poked the dirt in Zuri’s cup, and it was only a little damp.
      “I gave him too many drinks,” {they} said slowly.
      + It was sad, but it was also rather interesting.
      {they} went to {adult} and held out {their} hand for one more bean.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: flower }
    simple: |
      {hero} gave the new bean one sip a day.
      For six days, there was just dirt.
      + The other beans got tall.
      Then up came one tiny green loop!
    rich: |
      The new bean got one spoonful a day, and {hero} sat on {their} hands after that.
      For six days there was nothing, while the other plants grew past the window lock.
      + {they} {were} never going to catch up, and {they} knew it.
      On the seventh day, a crumb of dirt had tipped over.
      Under it was a pale green loop, the smallest in the whole class.
      {hero} went and got a ruler for Little Jim.
older:
  titles: ["{hero} and the List on the Door", "Not on the List", "{hero} Asks Why"]
  slots: { adult: Mr. Nwosu, feeling: disappointment, trouble: the audition, thought: I was stupid to even try, step: ask what to work on }
  recap:
    premise: "{hero} had practiced all summer for jazz band, and did not get in."
    outcome: "{hero} learned that {they} played well but rushed, and got the music back out."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: stand, mood: sad, prop: letter }
    simple: |
      {hero} had worked all summer to make jazz band.
      {adult} put the list on the door.
      {hero}’s name was not on it.
      + {they} read it three times.
    rich: |
      {hero} had practiced all summer for the one piano spot in jazz band.
      {they} had played the piece so often that the neighbor hummed it.
      On Friday, {adult} taped the list to the music room door.
      {hero} read it from the top down, and then from the bottom up.
      + {they} even lifted the corner, in case it went on to the back.
      The spot had gone to a girl who started last year.
  setback:
    scene: { room: classroom, pose: stand, mood: frustrated }
    simple: |
      “I didn’t even try,” {hero} told a friend.
      {they} dropped {their} music in the bin.
      Now {they} had no band and no music.
      + It did not help at all.
    rich: |
      “I only tried out as a joke,” {hero} told the people at the door.
      To prove it, {they} dropped {their} music in the recycling bin.
      It landed face up, with a whole summer of pencil marks showing.
      + Nobody writes “wrist!” eleven times as a joke.
      The others drifted off, being tactful.
      An hour ago {they} had been a piano player, and now {they} did not know what {they} {were}.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero} felt as if {they} had missed a stair.
      “{thought},” {they} thought.
      + {their} best had not been enough.
    rich: |
      {hero} had the dropping feeling of an elevator, only it did not stop.
      People always said that hard work paid off, and {they} had believed them.
      + {they} had already told the neighbor the date of the concert.
      “{thought},” {they} thought.
      That had been {their} real best, with nothing held back for an excuse.
      + Against {their} knee, {their} left hand was still playing the bass line.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: book }
    simple: |
      {hero} fished the music back out.
      “What should I work on?” {they} asked {adult}.
      “You play well, but you rush.”
      + That stung, but it could be fixed.
    rich: |
      The list only said no, and {hero} decided that {they} wanted the rest of the sentence.
      {they} fished the music out and knocked on the open door.
      “I really wanted it, so what should I work on?”
      “You play well alone, but you speed up when the drums come in,” said {adult}.
      + It stung, but it was a much smaller thing than “no good.”
      {hero} found a pencil and wrote it down, under “wrist!”
  resolution:
    scene: { room: living_room, pose: sit, mood: happy, prop: drum }
    simple: |
      The fall show still hurt to watch.
      But {hero} found a drummer who got cut, too.
      + They met each week.
      One day, they ended a song at the same time.
    rich: |
      {hero} took a week off, and the fall concert was still hard to sit through.
      But a drummer named Yusuf had been cut too, for dragging.
      They began to meet on Wednesdays, one too fast and one too slow.
      + There was no telling whether either would make it next year.
      They called themselves the Alternates.
      In November, for the first time, they got to the end of a song together.
report:
  summaries:
    - "We read a story in which {hero} tried hard and it still did not work out. After wanting to quit, {hero} found out why and began again."
    - "In today’s story, {hero} felt let down about {trouble}. There was no prize at the end, only one useful thing learned and a second try."
  questions:
    - "Why did {hero} act as if {they} did not care in the story?"
    - "What did {hero} find out that helped with the next try?"
    - "What is something you can do now that did not work the first time?"
    - "Right after a letdown, what do you want from me: a hug, some space or ideas?"
  tips:
    - "Let a disappointment be sad for a day before talking about next time. “You really wanted that” is enough at first."
    - "Tell {hero} about something you tried for and did not get, including how it felt and what you did the week after."
