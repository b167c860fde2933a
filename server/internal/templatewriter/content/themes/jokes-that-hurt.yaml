young:
  titles: ["{hero} and the Rhyme That Stung", "Not Smelly Nelly", "{hero} Finds a Better Joke"]
  slots: { adult: Miss Anjali, feeling: guilt, trouble: the name rhyme, thought: Now I am a mean kid, step: stop the rhyme }
  recap:
    premise: "{hero} made up a rhyme about Nelly, and Nelly cried."
    outcome: "{hero} told Nelly sorry, and asked the others to stop, too."
    role: "{their} teacher"
    slots: { step: say sorry and stop the rhyme }
  problem:
    scene: { room: classroom, pose: cheer, mood: happy }
    simple: |
      {hero}’s teacher, {adult}, was teaching rhymes.
      “Smelly Nelly!” said {hero}.
      All the kids laughed, but not Nelly.
      + It was {hero}’s biggest laugh ever.
    rich: |
      {hero}’s teacher, {adult}, had been teaching the class about rhymes.
      {hero} was good at it, and had already found cat, hat and splat.
      Then, at the crayon table, {they} looked at Nelly and found another.
      “Smelly Nelly!” {they} said, and the whole table laughed.
      + Nelly did not smell at all, but that was how the rhyme went.
      It was the biggest laugh {hero} had ever had, and it felt like flying.
  setback:
    scene: { room: classroom, pose: sit, mood: surprised, prop: crayons }
    simple: |
      “It’s just a joke,” said {hero}, and sang it again.
      Kids held their noses.
      Nelly put her head down.
      + She was not laughing.
    rich: |
      Nelly was not laughing, so {hero} thought she must not have gotten it.
      “It’s funny, because it rhymes,” {they} said, and sang it with a tune.
      Now the others sang too, and one boy held his nose.
      + The song did not need {hero} anymore, and it went on by itself.
      Nelly took a black crayon and scribbled out the name on her picture.
      Then she put her head down on her arms.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      The laugh went flat in {hero}’s tummy.
      “{thought},” {they} thought.
      + {they} had not meant to hurt Nelly.
    rich: |
      The flying feeling was gone, and {hero}’s tummy had landed with a bump.
      Nelly had only just learned to write that name, with both of the Ls.
      + She used to put a little flower on the end of it.
      “{thought},” thought {hero}.
      {they} had not meant to hurt Nelly, but Nelly was hurt all the same.
      + It was like rolling a ball for fun and hearing something break.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      “Stop, it’s not true,” {hero} told the kids.
      “I’m sorry, Nelly, I won’t say it again.”
      Nelly peeked up from her arms.
      + The song ran out.
    rich: |
      {hero} had started the song, so {they} thought {they} should be the one to stop it.
      “That one’s no good, and it’s not true, so I’m taking it back,” {they} said.
      The singing got smaller and then ran out.
      “I’m sorry, Nelly, and I’ll just call you Nelly.”
      + She turned her head enough for one wet eye to show.
      {hero} got a little white sticker, to go over the scribble.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: crayons }
    simple: |
      Nelly did not smile for a while.
      Then {hero} tried, “A goose on the loose drinks juice.”
      + It was not about anyone.
      “With a moose,” said Nelly.
    rich: |
      Nelly wrote her name again, but she did not talk to {hero} until after lunch.
      A boy sang the song once more, and {hero} said, “We don’t do that one.”
      Later {they} tried a new rhyme, with no one from the class in it.
      “There’s a goose on the loose, and he’s sitting in my juice.”
      + This time {they} looked all the way around the table, at every face.
      “With a moose,” said Nelly, and she snorted.
older:
  titles: ["{hero} and the Running Joke", "The Laugh That Came Late", "{hero} Retires a Bit"]
  slots: { adult: Coach Moreau, feeling: guilt, trouble: the nickname, thought: Being funny is all I have, step: drop the joke for good }
  recap:
    premise: "{hero} had given Ravi a nickname that got laughs, and Ravi hated it."
    outcome: "{hero} told Ravi, “I’m sorry, and it’s done,” and used his real name from then on."
  problem:
    scene: { room: playground, pose: stand, mood: happy, prop: ball }
    simple: |
      Ravi’s voice had cracked once in {adult}’s gym class.
      {hero} had called him Squeak ever since.
      It always got a laugh.
      + Ravi laughed too, sort of.
    rich: |
      Three weeks ago, in {adult}’s gym class, Ravi’s voice had cracked on the word “mine.”
      {hero} had done a perfect copy of it and named him Squeak.
      It was the best material {they} had ever had.
      + Even eighth graders had asked to hear it.
      Ravi always laughed too, about half a second after everyone else.
      They were friends, so {hero} figured that made it fine.
  setback:
    scene: { room: playground, pose: stand, mood: surprised, prop: ball }
    simple: |
      “Can you quit that?” said Ravi at last.
      {hero} said it back in the squeaky voice.
      Ravi went off to the bench.
      + His face had shut like a door.
    rich: |
      Today a ball dropped right next to Ravi, because he would not call for it.
      “Can you give the Squeak thing a rest?” he said quietly.
      People were watching, and {hero} said it back to him in the voice.
      It got a laugh, and {they} added, “Come on, it’s a joke.”
      + “I know what it is,” said Ravi.
      He went and sat at the far end of the bench.
  low_point:
    scene: { room: playground, pose: think, mood: sad }
    simple: |
      The laugh left {hero} feeling sick.
      “{thought},” {they} thought.
      + Ravi had hardly talked in weeks.
    rich: |
      The laugh drained away and left {hero} feeling a bit sick.
      {they} tried to think when Ravi had last said more than five words in a row.
      + Ravi used to narrate entire games, including the ads.
      It was about three weeks ago.
      “{thought},” {they} thought.
      + Without the jokes, {they} {were} not sure why anyone would save {them} a seat.
  attempt:
    scene: { room: playground, pose: sit, mood: determined }
    simple: |
      “You asked me to stop, and I didn’t,” said {hero}.
      “I’m sorry, and it’s done.”
      {they} told the others the same.
      + {they} did not make it a joke.
    rich: |
      {hero} sat down on the bench, and for once did not look for an angle.
      “You asked me to stop, and I made it worse, and I’m sorry.”
      “I only laughed so it would be over faster,” said Ravi.
      The joke had been public, so {hero} thought the end of it should be too.
      “That bit’s done, and it was a cheap one,” {they} told the team.
      + Nobody laughed, and {they} found that {they} could stand it.
  resolution:
    scene: { room: playground, pose: cheer, mood: happy, prop: ball }
    simple: |
      The name took weeks to die out.
      Each time, {hero} said, “It’s Ravi.”
      + {they} found other things to be funny about.
      One day, Ravi yelled, “Mine!”
    rich: |
      The name took longer to stop than it had taken to start.
      Each time it came up, {hero} said, “It’s Ravi,” in a very dull voice.
      {they} worked up a new bit about the school’s ancient gym mats, who did not mind.
      + Ravi laughed at that one right on time.
      Weeks later, a high ball came down, and he yelled, “Mine!”
      It cracked right down the middle, and {hero} yelled, “Yours!”
report:
  summaries:
    - "We read a story in which {hero} made a joke that got a big laugh and hurt a friend. {hero} apologized and helped stop others from repeating it."
    - "In today’s story, {hero} did not mean any harm with {trouble}, and it stung anyway. {hero} dropped it and found a way to be funny that everyone could enjoy."
  questions:
    - "How could {hero} tell that the joke was not fun for everyone?"
    - "Why might a person laugh or stay quiet even when a joke hurts?"
    - "What could you say instead of “It was just a joke”?"
    - "What is something really funny that is not about anybody?"
  tips:
    - "Try a family rule that the person a joke is about decides whether it is funny. Keep to it when adults tease, too."
    - "Enjoy {hero}’s humor out loud. When a joke misses, talk about that one joke in private, without calling the child mean."
