young:
  titles: ["{hero} and the Clay Snail", "The Sorry That Didn’t Stick", "{hero} Holds the Shell"]
  slots: { adult: Mr. Whitlock, feeling: guilt, trouble: the broken snail, thought: Nia will never like me again, step: hold the shell for gluing }
  recap:
    premise: "{hero} broke Nia’s clay snail, and a quick “sorry” had not helped."
    outcome: "{hero} said a slow sorry, and held the shell while Nia glued."
    role: "{their} teacher"
    slots: { step: help fix what broke }
  problem:
    scene: { room: classroom, pose: stand, mood: surprised }
    simple: |
      “Don’t touch my clay snail,” said Nia.
      But {hero} did, and its shell broke off.
      The teacher, {adult}, heard the crack.
      + Nia began to cry.
    rich: |
      Nia had made a clay snail named Kevin, and he was drying on the shelf.
      “Just look with your eyes,” said their teacher, {adult}.
      But {hero} picked Kevin up, to see if he had feet.
      + {they} only meant to lift him up the tiniest bit.
      He slipped, and his shell came off and rolled under the sink.
      Nia turned around, and her chin began to shake.
  setback:
    scene: { room: classroom, pose: stand, mood: worried }
    simple: |
      “Sorry, now stop crying,” {hero} said fast.
      “He can be a slug.”
      Nia cried a lot more.
      + The word had not worked.
    rich: |
      “Sorry-sorry-sorry,” said {hero}, as fast as {they} could.
      {they} waited for it to work, but Nia kept on crying.
      “I said sorry, so you have to stop, and now he can be a slug.”
      + It had seemed like a helpful thing to point out.
      “He doesn’t want to be a slug!” wailed Nia.
      She took what was left of Kevin to the far end of the table.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero}’s tummy felt like cold clay.
      “{thought},” {they} thought.
      + {they} wished {they} had a shell to hide in.
    rich: |
      {hero} felt as if {they} had swallowed a lump of cold clay.
      {they} could see Nia’s back going up and down.
      + She had spent two whole days getting that swirl just right.
      “{thought},” {hero} thought.
      + If {they} had owned a shell, {they} would have gone all the way inside it.
      Sorry was the only word {they} knew for this, and it was all used up.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined }
    simple: |
      {hero} found the shell and took it to Nia.
      “You worked hard, and I’m sorry I broke him.”
      “Can I help glue him?” {they} asked.
      + Nia gave a small nod.
    rich: |
      {hero} thought that a sorry might work better if it brought something along.
      {they} fished the shell out from under the sink and blew off the fluff.
      “I picked him up when I wasn’t supposed to, and I’m sorry,” {they} said.
      + This time {they} said it slowly, and to Nia instead of the floor.
      “I could hold him still while you do the glue.”
      Nia sniffed and said, “I’m still mad, but okay.”
  resolution:
    scene: { room: classroom, pose: sit, mood: calm, prop: paintbrush }
    simple: |
      {hero} held the shell until the glue dried.
      The crack still showed, so Nia made it gold.
      + She was mad until snack.
      Then Nia let {hero} paint one dot.
    rich: |
      {hero} held the shell in place for as long as it took to count to a hundred.
      + {their} nose itched the entire time, and {they} let it itch.
      When {they} let go, it stayed on, but the crack still showed.
      Nia sat somewhere else at snack, and {hero} did not fuss about it.
      After rest time, she painted the crack gold, like a bolt of lightning.
      “He’s a racing snail now,” she said, and she held out the brush.
older:
  titles: ["{hero} and the Empty Seat", "Sorry, With No But", "{hero} and the Second Apology"]
  slots: { adult: Ms. Baptiste, feeling: guilt, trouble: the missed solo, thought: I’ve wrecked this for good, step: own it with no excuse }
  recap:
    premise: "{hero} had missed Lyle’s solo, and had then blamed Lyle for not reminding {them}."
    outcome: "{hero} told Lyle, “I let you down,” with no “but,” and Lyle began to thaw."
    role: "{their} teacher"
    slots: { step: say sorry with no excuse }
  problem:
    scene: { room: classroom, pose: stand, mood: worried }
    simple: |
      {hero} had sworn to come to Lyle’s solo.
      Then {they} went to a movie and forgot.
      Now Lyle sat stiff in {adult}’s class.
      + He had saved {hero} a seat.
    rich: |
      Lyle had his first trumpet solo on Friday, and {hero} had sworn to be there.
      Then someone had a spare movie ticket, and it went clean out of {their} head.
      Lyle had saved a seat in the front row with his own coat.
      + He had played all sixteen bars to that coat.
      On Monday, in {adult}’s science class, he did not look up.
      They were lab partners, so it was going to be a long hour.
  setback:
    scene: { room: classroom, pose: stand, mood: frustrated }
    simple: |
      “Sorry, but you didn’t remind me,” said {hero}.
      “So it’s my fault?” asked Lyle.
      He moved his stool away.
      + Now there were two things to be sorry for.
    rich: |
      “Sorry if you’re upset, but you could have reminded me,” said {hero}.
      “And it was only, what, about a minute long?”
      + It had sounded much more reasonable on the way to school.
      “So it’s my fault, and it didn’t matter,” said Lyle.
      He moved his stool as far off as the table would let him.
      Now {hero} had two things to be sorry for.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero} felt sick about that saved seat.
      “{thought},” {they} thought.
      + It was hard to look at Lyle.
    rich: |
      Something sour turned over in {hero}’s stomach.
      {they} kept seeing Lyle checking the door while the lights went down.
      + Each excuse held the picture off for a second, and then it came back.
      “{thought},” {they} thought.
      + It would have been so much easier if Lyle had done something wrong too.
      Between them, the water in the beaker slowly went cold.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      {hero} tried it again with no “but.”
      “I said I’d come, and I let you down.”
      “I’m sorry, and I’d still love to hear it.”
      + Then {they} stopped talking.
    rich: |
      {hero} ran through the words again and saw where they had gone bad.
      It was at “but,” so {they} cut that off, along with all that came after it.
      “I said I’d be there, and I wasn’t, and it was a big deal.”
      “I’m sorry, and I’d like to hear it, if you ever want to play it.”
      + The excuses crowded up behind {their} teeth, and {they} kept them there.
      “Maybe,” said Lyle, and he wrote down the time.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy }
    simple: |
      Lyle stayed cool for three more days.
      {hero} gave him time.
      + {hero} wrote the next show on {their} hand.
      Then Lyle showed up with his trumpet.
    rich: |
      Lyle was polite for three days, which was worse than angry.
      {hero} did not push, and wrote the spring concert down in two places.
      + More than once {they} nearly asked if they were okay now, and managed not to.
      On Thursday a note turned up that said, “Band room, noon.”
      There was one chair set out, with a coat on it.
      {hero} moved the coat and sat, and Lyle raised the trumpet.
report:
  summaries:
    - "We read a story in which {hero} felt bad about {trouble}. A hurried sorry did not help, so {hero} tried again, named what happened and offered something that would."
    - "In today’s story, {hero} hurt a friend without meaning to and made a real apology. The friend needed time, and {hero} allowed it."
  questions:
    - "How was the second sorry in the story different from the first?"
    - "Why might someone stay upset for a while after a good apology?"
    - "What is the hardest part of saying sorry for you?"
    - "When someone hurts you, what helps you believe that they mean it?"
  tips:
    - "Give an apology time to be real. A drawing, a note or a repair an hour later counts for more than a forced word on the spot."
    - "At home, let “Thank you for saying that” be an acceptable reply to an apology, so that nobody has to say “It’s okay” before it is."
