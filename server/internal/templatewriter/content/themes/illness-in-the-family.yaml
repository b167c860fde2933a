young:
  titles: ["{hero} and the Quiet House", "A Picnic on the Bed", "{hero} Stops Whispering"]
  slots: { adult: Uncle Teo, feeling: worry, trouble: Gran being sick, thought: My noise made her sick, step: ask what is going on }
  recap:
    premise: "{hero}’s dear Gran was sick, and no one had said why."
    outcome: "{adult} explained Gran’s sickness, and said that {hero} had not caused it."
  problem:
    scene: { room: living_room, pose: stand, mood: worried }
    simple: |
      Gran lived with {hero}, and Gran was sick.
      She had to stay in bed a lot.
      {adult} had come to help.
      + The grown-ups all spoke in whispers.
    rich: |
      Gran lived at {hero}’s house, and the two of them used to go on picnics.
      But now she was sick, and it was not the kind that is gone by Friday.
      Her door was shut a lot, and {adult} had come to do the cooking.
      + He cut sandwiches the wrong way, but he was trying.
      The grown-ups talked in low voices and stopped when {hero} came in.
      {they} wanted very much to make Gran better.
  setback:
    scene: { room: living_room, pose: sit, mood: sad, prop: blocks }
    simple: |
      {hero} tried to make no noise at all.
      Then {their} blocks fell with a crash.
      Behind the door, Gran coughed.
      + {they} froze.
    rich: |
      {hero} decided to be the quietest child in the world.
      {they} sucked {their} crackers instead of crunching them.
      + {they} even made {their} toy fire truck go to fires in a whisper.
      It went well until {their} elbow bumped the block tower.
      It came down with a crash that went on and on.
      Behind the shut door, Gran began to cough.
  low_point:
    scene: { room: living_room, pose: think, mood: worried }
    simple: |
      {hero}’s heart went thump, thump.
      “{thought},” {they} thought.
      + It was a scary thing to think alone.
    rich: |
      {hero}’s heart thumped so hard that {they} wished it would shush.
      {they} thought of the day before Gran got sick, when {they} had played the drum.
      “{thought},” {they} thought.
      + No one had said so, but no one had said anything else, either.
      It was not true, but {they} had been carrying it around for days.
      + {they} did not dare to pick up even one block.
  attempt:
    scene: { room: living_room, pose: stand, mood: determined }
    simple: |
      {hero} asked out loud, “Did I make Gran sick?”
      “No, nothing you did made her sick,” said {adult}.
      “Helping her is the doctors’ job.”
      + “You can ask me anything.”
    rich: |
      {hero} was tired of whispers, so {they} used {their} real voice.
      “What’s wrong with Gran, and did I do it?”
      “No, nothing you did made her sick, and you can’t catch it,” said {adult}.
      He said what the sickness was called, and that her doctors were working hard.
      + “I don’t know how long it will take, but I’ll tell you when I know more.”
      “Can a picnic be on a bed?” asked {hero}, and {adult} went to ask.
  resolution:
    scene: { room: bedroom, pose: sit, mood: happy, prop: basket }
    simple: |
      Gran was still sick, with good days and bad.
      On a good one, {hero} brought a picnic.
      + They both ate it on Gran’s bed.
      “Make some noise, I’ve missed it,” said Gran.
    rich: |
      Gran was still sick, and that day she was too tired.
      {adult} took {hero} to the park instead, where {they} could yell.
      But Sunday was a better day, and {hero} carried in the basket.
      + {they} had drawn some ants on bits of paper, to make it real.
      {hero} sat on the quilt and nibbled a cracker without a sound.
      “Crunch it, please,” said Gran, “I have missed that noise.”
older:
  titles: ["{hero} and the Late Essay", "Everything’s Fine", "{hero} Hands Over the List"]
  slots: { adult: Ms. Rahimi, feeling: worry, trouble: things at home, thought: I can’t be one more problem, step: show someone the list }
  recap:
    premise: "Aunt Lin was very ill, and at home {hero} had been quietly doing all the chores."
    outcome: "{hero} listed every chore, and {adult} found adults to take on the biggest jobs."
    role: "{their} teacher"
    slots: { step: list all the chores out loud }
  problem:
    scene: { room: classroom, pose: sit, mood: sleepy }
    simple: |
      At home, {hero}’s Aunt Lin was very ill.
      So {they} cooked, cleaned and told no one.
      “Where’s your essay?” asked {adult}.
      + It was the third late one.
    rich: |
      Aunt Lin, who lived with {hero}, had been in and out of the hospital since fall.
      No one had asked {hero} to take on the wash and the dinners.
      {they} had just started, and now all the family’s socks were pink.
      + At night {they} looked up long words that {they} had heard through the wall.
      School was the one place where nobody tilted their head at {them}.
      Then {adult} asked {them} to stay behind, about a missing essay.
  setback:
    scene: { room: classroom, pose: stand, mood: frustrated }
    simple: |
      “I just didn’t feel like it,” said {hero}.
      “Then stay after school,” said {adult}.
      But who would make dinner?
      + Now it was all worse.
    rich: |
      “I just didn’t feel like doing it,” said {hero}.
      Looking lazy seemed easier than saying the real thing out loud.
      “That’s not like you, so let’s work on it after school,” said {adult}.
      But after school was the store, and then the rice, and then the dryer.
      + The whole day was stacked like plates, and she had just pulled one from the bottom.
      {adult} went to get a planner, and {hero} gripped the desk.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero} was tired right down to the bone.
      “{thought},” {they} thought.
      + {they} {were} scared, too.
    rich: |
      {hero} was so tired that the edges of things looked fuzzy.
      At home they called {them} a rock, and said they never had to worry about {them}.
      “{thought},” {they} thought.
      + Last week {they} had been angry about missing a party, and then ashamed of that.
      Under all the chores was a question that {they} had not dared to ask.
      + Keeping busy was a way of not hearing it.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: letter }
    simple: |
      {hero} showed {adult} {their} list of chores.
      “This is why, and I’m scared.”
      “That’s too much for one kid,” she said.
      + “Let’s call home, you and me.”
    rich: |
      {hero} did not trust {their} voice, but {they} had today’s list in {their} pocket.
      {they} laid it on the desk and said, “This is the real reason.”
      It ran from “eggs” down to “find out if she’ll be okay.”
      + {adult} read it slowly and pulled up a chair.
      “This is a lot of love, and it’s too much for one person,” {adult} said.
      “The essay can wait, and I’d like us to call home together.”
  resolution:
    scene: { room: living_room, pose: sit, mood: calm, prop: basket }
    simple: |
      Aunt Lin told {hero} all that she knew.
      She was still ill, but more adults came to help.
      + {hero} kept just one chore.
      That night, someone else made dinner.
    rich: |
      That night, Aunt Lin told {hero} what the doctors knew and what they did not.
      It was not all good news, but it was less lonely than guessing.
      A neighbor took over dinners, and a cousin did the shopping.
      + {adult} checked in on Mondays, and {hero} went to the next party.
      {they} kept the laundry, since {they} had come to like folding.
      Aunt Lin wore the pinkest socks to the hospital and told the nurses who made them.
report:
  summaries:
    - "We read a story in which a made-up relative of {hero}’s was ill. {hero} tried to handle it alone, then spoke up and got honest answers and help from adults."
    - "In today’s story, {hero} was worried about {trouble}. The illness is made up and is not cured in the story. {hero} learned that making it better was not {their} job."
  questions:
    - "In the story, which jobs belonged to the adults, and which to {hero}?"
    - "When someone is sick, what do you wonder about?"
    - "Who could you talk to if the adults at home were busy or tired?"
    - "What is a nice thing to do with someone who has to rest?"
  tips:
    - "If someone at home is ill, tell children what it is called, whether it can be caught, that they did not cause it and who will look after them. “I don’t know yet” is a fair answer."
    - "During an illness, give {hero} one small way to help and clear permission to play. Letting the school know means that someone can check in."
