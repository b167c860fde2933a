young:
  titles: ["{hero} and the Quick Hands", "{hero} Meets a Chick", "{hero} Makes a Nest"]
  slots: { adult: Farmer Inez, feeling: fizziness, trouble: the baby chick, thought: My hands never listen to me, step: keep both hands still }
  recap:
    premise: "{hero} had grabbed at the class chick, and scared it."
    outcome: "Next time, {hero} kept {their} hands still, and the chick hopped on."
    slots: { trouble: scaring the chick }
  problem:
    scene: { room: classroom, pose: sit, mood: surprised, prop: egg }
    simple: |
      {adult} brought a chick to {hero}’s class.
      “Wait until I say,” she said.
      But the chick looked so, so soft.
      + {hero}’s hands began to fizz.
    rich: |
      A visitor named {adult} came to class with a box that peeped.
      Inside was a real chick, just four days old.
      + It looked like a ball of butter with feet.
      “You can each hold her, but wait until I say,” she said.
      {hero} heard that, and {they} really did mean to wait.
      + {they} even nodded, to show how well {they} had heard.
      But {their} hands had not been listening, and had started to fizz.
  setback:
    scene: { room: classroom, pose: sit, mood: worried, prop: box }
    simple: |
      Zip, out shot {hero}’s hands!
      The box tipped, and the chick ran.
      It hid way back under the shelf.
      + {hero}’s hands wanted to grab again.
    rich: |
      Before {hero} knew it, both hands had shot into the box.
      The box tipped, the water dish flipped, and the chick ran.
      + She went across the rug like a tiny windup toy.
      The little thing did not stop until she was far back under the bookshelf.
      “Now no one gets a turn,” said a boy with wet socks.
      + {hero} was the closest, and could just see one yellow fluff.
      {hero}’s hands were all set to dive in after her.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s heart went bump, bump, bump.
      “{thought},” {they} thought.
      + {they} had just wanted to say hello.
    rich: |
      {hero}’s heart was going as fast as the chick’s feet.
      The fizz ran up {their} arms and made {their} cheeks hot.
      + It had been the same with the wet paint, and with the elevator buttons.
      “{thought},” {they} thought.
      + The thinking part always seemed to arrive one second late.
      {they} had only wanted to love the chick a little bit sooner.
  attempt:
    scene: { room: classroom, pose: sit, mood: determined, prop: basket }
    simple: |
      A chick likes a nest, {hero} thought.
      And a nest does not move at all.
      {they} made one with {their} hands.
      + {adult} put some seeds in it.
    rich: |
      This time, {hero}’s thinking got there before {their} hands did.
      To a chick, a fast hand must look a lot like a hawk.
      “Can I be a nest instead?” {they} asked, and {adult} nodded.
      + {adult} sprinkled a few seeds into {hero}’s palms.
      {hero} cupped both hands on the floor beside the shelf.
      + One thumb twitched, and {they} told it that nests do not have thumbs.
      Being still turned out to be a very big job.
  resolution:
    scene: { room: classroom, pose: hold, mood: happy, prop: egg }
    simple: |
      It took a long, long time.
      Then the chick hopped into {hero}’s hands.
      + It was just as soft as it looked.
      It sat down and shut its eyes.
    rich: |
      It took so long that {hero}’s nose began to itch.
      Then out came a beak, and after it came the rest of the chick.
      + She inspected the nest with one eye and then with the other.
      The chick stepped in on her small, scratchy feet.
      There was still a puddle to wipe up, and {hero} would get to that.
      + The boy with wet socks was already making a nest of his own.
      For now, the little thing turned around twice and fell asleep.
older:
  titles: ["{hero} and the Spoiled Surprise", "{hero}’s Three-Second Delay", "{hero} Almost Says It"]
  slots: { adult: Coach Brandt, feeling: panic, trouble: the blurted secret, thought: I wreck things every time I talk, step: think before the next word }
  recap:
    premise: "{hero} had blurted out a secret and spoiled a friend’s surprise party."
    outcome: "When the next secret jumped to {their} tongue, {hero} counted to three and kept it."
    slots: { step: pause before speaking }
  problem:
    scene: { room: playground, pose: stand, mood: happy, prop: ball }
    simple: |
      The team had a surprise party planned for Joaquin.
      “Not one word to him,” said {adult}.
      Then Joaquin told {hero} that no one cared about him.
      + He was moving away next week.
    rich: |
      Joaquin was moving away, and the team had planned a surprise party.
      “Not one word until Friday,” said {adult}, who ran the team.
      {hero} had kept it in for six days, which was a personal best.
      + {their} mouth was quick, and usually people liked that about {them}.
      Then, at practice, Joaquin sat down and picked at the grass.
      + He had been quiet all week, and so had everybody around him.
      “I don’t think anyone even cares that I’m going,” he said.
  setback:
    scene: { room: playground, pose: stand, mood: surprised, prop: ball }
    simple: |
      “Then why did we get a cake?” said {hero}.
      “I mean rake,” {they} added, too late.
      “What cake?” asked Joaquin.
      + Ten more words were on their way out.
    rich: |
      “Then why would we order a cake?” said {hero}.
      {they} heard it at the same time as everyone else did.
      + A ball rolled across the field, and nobody went after it.
      “I mean rake,” {they} added, “we ordered a rake.”
      The team captain put her face in her hands.
      + There was still the signed jersey, and the video, and both were rushing toward {hero}’s mouth.
      “What cake, and what else?” asked Joaquin.
  low_point:
    scene: { room: playground, pose: think, mood: sad }
    simple: |
      {hero}’s gut dropped like a stone.
      “{thought},” {they} thought.
      + There was no way to take it back.
    rich: |
      {hero}’s stomach dropped, the way it does in a fast elevator.
      {their} tongue was already twitching with five ways to fix it.
      + All five involved more talking, and one involved the rake.
      “{thought},” {they} thought.
      + Other people seemed to have a little room where their words waited to be checked.
      {theirs} just came straight in off the street.
  attempt:
    scene: { room: playground, pose: stand, mood: determined }
    simple: |
      {hero} tried the next words in {their} head first.
      Most of them did not pass.
      “We care a lot, and that’s all I’ll say.”
      + Then {they} took a very long drink.
    rich: |
      Live shows run a few seconds late, so that someone can catch mistakes.
      {hero} decided to play each line in {their} head before it went on air.
      The first one was a lie, and the second gave away the gift.
      + The third was about gardening, so that was cut too.
      “People care a lot, and that’s all I’m going to say,” {they} said.
      + Joaquin waited, because with {hero} there had always been more.
      {they} took a very long drink from {their} water bottle.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: cake }
    simple: |
      {hero} told the team {they} {were} sorry.
      The cake was no surprise, but the gift was.
      + Joaquin held it for a long time.
      “So where’s my rake?” asked Joaquin.
    rich: |
      {hero} said sorry to the captain, who stayed annoyed until Thursday.
      On Friday, Joaquin did a very poor job of acting shocked by the cake.
      But when {adult} brought out a signed shirt, he did not have to act.
      + He held it for a long time, reading every name.
      {hero} thought of a great joke, played it back and saved it for later.
      + It was hard, because it really was a great joke.
      At last Joaquin wiped his eyes and asked, “So where’s my rake?”
report:
  summaries:
    - "We read a story in which {hero} acted before thinking, meaning no harm, and had a mess to deal with. The second time, {hero} paused long enough to choose."
    - "In today’s story about {trouble}, {hero} learned what it is like when hands or words get there first, and invented a way to let thinking catch up."
  questions:
    - "In the story, what did the hero do differently the second time?"
    - "Which is faster for you, your hands or your words?"
    - "What does it feel like just before you grab or blurt something?"
    - "What secret signal could we use that means “wait one second”?"
  tips:
    - "Just before an exciting moment, ask {hero} to tell you the plan. A reminder ten seconds ahead works better than a talk afterward."
    - "Offer a do-over: “Want to try that one again?” It gives practice at the pause without a scolding."
