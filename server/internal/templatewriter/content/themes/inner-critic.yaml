young:
  titles: ["{hero} and the Grumpy Crow", "{hero}’s Potato Horse", "{hero} Talks Back"]
  slots: { adult: Ms. Lindy, feeling: sadness, trouble: the horse picture, thought: I make everything ugly, step: try a kinder voice }
  recap:
    premise: "A voice in {hero}’s head said mean things about {their} art."
    outcome: "“I’m still learning horses,” {hero} said, and painted one more."
    role: "{their} teacher"
    slots: { trouble: the mean voice, step: try some kinder words }
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: paintbrush }
    simple: |
      “Paint what you love,” said the art teacher, {adult}.
      {hero} made a horse.
      “That’s a potato,” said a voice in {their} head.
      + The voice came around a lot.
    rich: |
      “Paint any animal you like,” said the art teacher, {adult}.
      {hero} could see a horse in {their} mind, shiny and fast.
      The one on the paper came out rounder than that.
      + It also had five legs, unless one of them was the tail.
      “That’s just a potato,” said a scratchy voice inside {their} head.
      + No one else could hear it, but it came around a lot.
      It sounded like a grumpy old crow.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: paintbrush }
    simple: |
      {hero} crumpled it up and made a new one.
      “Worse,” said the voice, like a grumpy crow.
      Soon just one sheet was left.
      + The crow was louder than ever.
    rich: |
      {hero} crumpled up the horse and tried to make one the crow would like.
      “Too lumpy,” said the crow, so {they} crumpled that one too.
      The third horse did not even get a head.
      + Each time {they} did what the crow said, it got a little fatter and louder.
      Now there were three paper balls and only one clean sheet.
      + Next to {them}, a boy named Idris was sighing over his cat.
      “Don’t even try,” said the crow.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s head hung down low.
      “{thought},” {they} thought.
      + The brush felt too heavy to lift.
    rich: |
      {hero}’s head hung down, as if a real bird were standing on it.
      Each mean word felt like a small, sharp peck.
      + Painting used to be the best part of the whole week.
      “{thought},” {they} thought.
      + {they} could not tell anymore which voice was the crow’s and which was {theirs}.
      The paint began to dry on the brush.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: paintbrush }
    simple: |
      “We don’t talk like that here,” {hero} told the crow.
      {they} smoothed out the first horse.
      “You have a nice face,” {they} said.
      + It really did.
    rich: |
      On the wall was the class rule, the one about kind words.
      If the crow was in {hero}’s head, then the crow was in this class.
      “The rule is for you too,” {they} told it.
      + The crow was so surprised that it shut its beak.
      {they} smoothed out the first horse and tried the voice {they} used for friends.
      + The wrinkles made it look a bit like real fur.
      “You have a nice face, and I’m still learning legs,” {they} said.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: paintbrush }
    simple: |
      The crow still grumbled, but {hero} kept on.
      {adult} hung the horse up to dry.
      + “What’s his name?” she asked.
      “This is Potato,” said {hero}.
    rich: |
      The crow still muttered, but {hero} painted right through it.
      {they} gave the horse a long black mane and a field to stand in.
      It was not the horse in {their} mind, but it looked glad to be there.
      + Off on a fence, very small, {they} added a crow.
      {adult} clipped the picture up to dry and asked if the horse had a name.
      + {hero} thought about it and began to grin.
      “Potato,” said {hero}, “and he’s very fast.”
older:
  titles: ["{hero} and the Commentator", "{hero} Takes the Mic", "Live From {hero}’s Head"]
  slots: { adult: Coach Nakamura, feeling: shame, trouble: the missed serves, thought: I always mess everything up, step: say only the facts }
  recap:
    premise: "Each time {hero} missed a serve, a voice in {their} head said, “Useless.”"
    outcome: "At the next miss, {hero} said only, “That one was low,” and served again."
    slots: { step: stick to the facts }
  problem:
    scene: { room: playground, pose: hold, mood: worried, prop: ball }
    simple: |
      “Ten serves each,” said {adult} at volleyball.
      {hero}’s first one hit the net.
      “Useless,” said the voice in {their} head.
      + It called each move, like a sports show.
    rich: |
      {hero} had a sports announcer in {their} head, and it was not a fan.
      It covered tests, haircuts and anything {they} said at lunch.
      + It worked nights too, showing highlights from as far back as second grade.
      “Ten serves each,” called {adult} at volleyball practice.
      {hero}’s first serve smacked into the net.
      + It was the kind of thing that happened to everyone about once a minute.
      “Well, folks, no surprise there,” said the announcer.
  setback:
    scene: { room: playground, pose: stand, mood: frustrated, prop: ball }
    simple: |
      {hero} tried being even harder on {themself}.
      {their} arm went stiff, and two more missed.
      “You’re so useless!” {they} said out loud.
      + A new girl thought it was meant for her.
    rich: |
      {hero} figured that enough insults would make {them} shape up.
      So {they} turned the announcer up, and {their} arm went as stiff as a plank.
      The second serve went over, but the next three did not.
      + One of them hit the water cooler, which was not even on that side.
      “You’re hopeless, just quit,” {they} said, and this time it was out loud.
      + It sounded much worse in the open air.
      A new girl named Tess spun around, thinking it was meant for her.
  low_point:
    scene: { room: playground, pose: think, mood: sad }
    simple: |
      {hero}’s shoulders caved in.
      “{thought},” {they} thought.
      + The voice never took a day off.
    rich: |
      {hero}’s shoulders curled in, and {their} face felt scalded.
      {they} had the worn-out feeling of being yelled at all day.
      + You could get away from anyone else who talked like that by changing seats.
      “{thought},” {they} thought.
      + The announcer agreed, and said that he had the footage to prove it.
      The ball felt as heavy as a pumpkin.
  attempt:
    scene: { room: playground, pose: hold, mood: determined, prop: ball }
    simple: |
      {hero} would never say that to a friend.
      It had not helped one bit, either.
      {they} gave the voice a new rule: facts only.
      + “That toss was low,” it said.
    rich: |
      “That was for me, I’d never say that to you,” {hero} told Tess.
      “Why is it okay for you, then?” asked Tess, and {hero} had no answer.
      For all its talk, the announcer had never once given a useful tip.
      + It had also failed to mention the serve that went in.
      {hero} decided to put a second person in the booth, one who stuck to facts.
      + This one sounded a little like {adult}, and had no interest in second grade.
      “That toss was low, so try it higher,” said the new voice.
  resolution:
    scene: { room: playground, pose: stand, mood: calm, prop: ball }
    simple: |
      {hero} got four out of ten.
      The old voice had things to say.
      + {they} told {adult}, who had one too.
      “Four is more than last week,” said the new voice.
    rich: |
      {hero} tossed it higher and ended up with four out of ten.
      The old announcer had plenty to say, but now it had to share the mic.
      After practice, {hero} told {adult} about it.
      + “Mine’s called Gary, and if yours gets too loud, come and find me,” said the coach.
      On the way out, {hero} lobbed a ball at the bin and missed by a yard.
      + Up in the booth, someone drew a long, delighted breath.
      “Bit to the left,” said {hero}, getting in first, and picked it up.
report:
  summaries:
    - "We read a story in which an unkind inner voice picked on {hero} about {trouble}. Obeying it made things harder, so {hero} answered with words that were both kinder and true."
    - "In today’s story, {hero} noticed a voice inside saying things that no one would say to a friend. The voice did not leave, but it stopped being the only one."
  questions:
    - "In the story, did the mean voice ever help the hero do better?"
    - "If the grumpy voice in a person’s head were a character, what would it look like?"
    - "What would you say to a friend who had just made a mistake?"
    - "What is something kind and true that you could say to yourself?"
  tips:
    - "If you hear “I’m so bad at this,” hold off on arguing. Try “That’s a harsh voice. What would a fair one say?”"
    - "Let {hero} overhear you being fair to yourself after a slip: “I burned the rice. I’ll set a timer next time.”"
