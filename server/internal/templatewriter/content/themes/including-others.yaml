young:
  titles: ["{hero} and the Boy by the Tree", "The Bakery Needs Help", "{hero} Finds One More Job"]
  slots: { adult: Ms. Amari, feeling: worry, trouble: the boy who watches, thought: One more will spoil our game, step: offer Kofi a job }
  recap:
    premise: "Kofi watched {hero}’s game each day, and never got asked in."
    outcome: "{hero} asked Kofi to do the mud cake sprinkles, and Kofi did."
    role: "{their} teacher"
    slots: { trouble: leaving Kofi out, step: make room for one more }
  problem:
    scene: { room: playground, pose: sit, mood: happy, prop: cake }
    simple: |
      {hero} and Lulu had a mud cake shop.
      Kofi stood by the teacher, {adult}, and watched.
      No one ever asked him to play.
      + He came a bit closer each day.
    rich: |
      {hero} and Lulu ran a mud bakery behind the slide, and business was good.
      {hero} did the mixing, and Lulu did the selling.
      A boy named Kofi stood near their teacher, {adult}, and watched.
      He had watched on Monday from the fence, and on Tuesday from the tree.
      + At this rate, he would get to the bakery by about Friday.
      Today he had something bumpy in both of his pockets.
  setback:
    scene: { room: playground, pose: sit, mood: worried, prop: cake }
    simple: |
      “We just have two spoons,” said Lulu.
      {hero} looked down and kept on mixing.
      Kofi went back to the fence.
      + The game was less fun now.
    rich: |
      “We only have two spoons,” said Lulu, loud enough for him to hear.
      {hero} did not say anything mean, but {they} did not say anything else.
      {they} looked down into the pail and stirred very hard.
      + That mud had never been so well mixed.
      When {they} looked up, Kofi had gone all the way back to the fence.
      It had taken him three days to get as far as he had.
  low_point:
    scene: { room: playground, pose: think, mood: sad }
    simple: |
      {hero} felt a pinch inside.
      “{thought},” {they} thought.
      + But it felt spoiled now.
    rich: |
      {hero} felt a pinch inside, like a pebble in a shoe.
      The bakery was just right with two, and {they} liked it that way.
      “{thought},” {they} thought.
      + What if he mixed wrong, or what if Lulu got cross?
      But {hero} knew how the fence felt, because {they} had been there once.
      + It was cold, and you could hear everything.
  attempt:
    scene: { room: playground, pose: wave, mood: determined }
    simple: |
      {hero} thought of a job with no spoon.
      “Kofi, can you do the sprinkles?”
      Kofi’s pockets were full of acorn caps!
      + He had saved them all week.
    rich: |
      {hero} looked at the cakes and saw that they were all plain brown.
      “You don’t need a spoon for sprinkles,” {they} told Lulu.
      Then {they} went to the fence and said, “We need a sprinkle person.”
      Kofi did not say a word, but he turned out his pockets.
      Both were full of acorn caps and tiny white stones.
      + He had been collecting them since Monday, just in case.
  resolution:
    scene: { room: playground, pose: cheer, mood: happy, prop: cake }
    simple: |
      It was a squeeze with three, and Lulu fussed.
      But {hero} had never seen such cakes.
      + Kofi gave each one a face.
      {adult} bought two.
    rich: |
      It was a squeeze with three, and Lulu grumbled about elbows.
      Kofi was slow, too, because each stone had to go in just the right place.
      But {hero} had never seen such cakes.
      + Even Lulu took a long look and put the prices up.
      {adult} paid four leaves for the one with the face.
      “Come again,” said Kofi, and it turned out that he had quite a loud voice.
older:
  titles: ["{hero} and the Fifth Chair", "Looking for Something in Her Bag", "{hero} and the Quiz Team"]
  slots: { adult: Mrs. Lacroix, feeling: guilt, trouble: picking groups, thought: Someone else will ask her, step: invite Marta by name }
  recap:
    premise: "Marta was always left over when groups were picked, and {hero} had let it happen."
    outcome: "Next time, {hero} asked Marta first, by name, and Marta pulled up a chair."
    role: "{their} teacher"
    slots: { trouble: leaving Marta out, step: be the one who asks }
  problem:
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      “Pick your quiz teams,” said {adult}.
      {hero} had one in two seconds.
      Marta was left, as she always was.
      + She dug in her bag for nothing.
    rich: |
      “Get into teams for the quiz,” said {adult}, and the chairs began to scrape.
      {hero} had a team in two seconds, without even having to speak.
      That left {them} free to notice Marta, who was looking for something in her bag.
      She looked for it every time there were teams.
      + It always took just as long as it took for a teacher to put her somewhere.
      Nobody was mean to Marta, and nobody was anything else to her, either.
  setback:
    scene: { room: classroom, pose: sit, mood: worried }
    simple: |
      “You can join if you have no one,” called {hero}.
      The whole class turned to look.
      “I’m fine,” said Marta, bright red.
      + It had come out like pity.
    rich: |
      “Marta, you can be with us if you don’t have anyone,” called {hero}.
      It carried much better than {they} had meant it to.
      The whole class turned to look at a person who did not have anyone.
      “I’m fine on my own,” said Marta, turning red.
      + She went back into the bag, nearly up to the shoulder.
      “Well, you tried,” said {hero}’s friend Jax, and he seemed relieved.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} cringed from head to toe.
      “{thought},” {they} thought.
      + But no one did.
    rich: |
      {hero} cringed so hard that it felt like a cramp.
      It would be easy to leave it there, with full marks for effort.
      “{thought},” {they} thought.
      {they} looked around, and saw twenty-five people thinking the same thing.
      + It had been working that way since September.
      + Marta had taken out a pen and written “Team,” with nothing after it.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined, prop: map }
    simple: |
      {hero} went over and spoke low.
      “We’re bad at maps, and you’re not.”
      “We want you, if you want us.”
      + Marta closed her bag.
    rich: |
      {hero} saw that being allowed in was not the same as being wanted.
      {they} thought about what {they} knew of Marta, and recalled the maps on her binder.
      This time {they} went over and kept {their} voice down.
      “That came out wrong, but we could really use you, since Jax thinks Peru is in Spain.”
      + “It’s okay to say no,” {they} added.
      Marta zipped up her bag and said, “He thinks what?”
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: map }
    simple: |
      It was stiff at first, and they came in fourth.
      But Marta was funny, which {hero} had not known.
      + She got all the rivers.
      Next time, {hero} asked Marta first.
    rich: |
      It was stiff at first, and she sat a little way back from the table.
      {hero} moved {their} chair to make it a circle, and explained the old jokes.
      They came in fourth, and Marta turned out to be funny in a very dry way.
      + She still ate lunch with a book, and said that she liked it like that.
      The next time there were teams, she started to reach for her bag.
      “Don’t even think about it,” said Jax, who had her chair.
report:
  summaries:
    - "We read a story in which {hero} noticed a classmate on the outside of a group and found a way to offer a real part in it."
    - "In today’s story, {hero} found that making room for someone can be awkward at first. A personal invitation, with something to do, made it easy to say yes."
  questions:
    - "How could {hero} tell that the other child wanted to join in?"
    - "What is the difference between being allowed to join and being wanted?"
    - "Has anyone ever made room for you? What did they say?"
    - "How could you find out whether someone is lonely or just likes being alone?"
  tips:
    - "Now and then, ask {hero} “Did anyone seem to be on their own today?” Wonder about it together without assigning a rescue."
    - "Practice invitations that come with a role, such as “We need a goalie.” They are easier to accept than “You can play if you want.”"
